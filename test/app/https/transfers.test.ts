import { DeviceEventEmitter, NativeModules } from 'react-native';
import { answer, json } from '../../support/loopback';
import { device } from './nativeBlobUtil';
import {
  CAPTURE,
  expectAllToFail,
  NO_CONNECTION,
  phoneAndServer,
  PHOTO,
  PLATFORMS,
  refusal,
} from './phoneClient';

const picture = answer(200, 'image/jpeg', PHOTO);

describe.each(PLATFORMS)('on %s', platform => {
  it('text goes both ways unchanged, with the token in a header only', async () => {
    const changes = { name: 'João D’Ávila 🙂', notes: 'a "line"\nand another' };
    const { account, received } = await phoneAndServer(
      platform,
      json(200, { id: 'p1', ...changes }),
    );

    expect(await account.updatePatient('p1', changes)).toEqual({ id: 'p1', ...changes });

    expect(JSON.parse(received[0].body.toString())).toEqual(changes);
    expect(received[0]).toMatchObject({
      method: 'PUT',
      url: '/patients/p1',
      headers: { authorization: 'Bearer access-1', 'content-type': 'application/json' },
    });
  });

  it.each([
    ["d'Ávila & Sá #1 100% a+b [x]/?", "d'Ávila & Sá #1 100% a+b [x]/?"],
    ['half an emoji \ud83d', 'half an emoji'],
  ])('the search text %j is sent as one query parameter', async (q, expected) => {
    const { account, received, origin } = await phoneAndServer(platform, json(200, { items: [] }));

    await account.listPatients({ q, cursor: undefined });

    expect([...new URL(origin + received[0].url).searchParams]).toEqual([['q', expected]]);
  });

  it('an upload is a form of the JSON and the photo, byte for byte', async () => {
    const { account, received } = await phoneAndServer(platform, json(201, CAPTURE));

    await account.uploadCapture('s1', CAPTURE, 'drafts/frontal.jpg');

    const headers = { 'content-type': received[0].headers['content-type']! };
    const form = await new Response(received[0].body, { headers }).formData();
    expect(JSON.parse(form.get('request') as string)).toEqual(CAPTURE);
    expect(Buffer.from(await (form.get('photo') as File).arrayBuffer())).toEqual(PHOTO);
  });

  it('a missing photo is named as such, and nothing is sent', async () => {
    const { account, sockets } = await phoneAndServer(platform);

    const upload = account.uploadCapture('s1', CAPTURE, 'drafts/gone.jpg');

    await expectAllToFail([upload], { code: 'file_missing', status: null });
    expect(sockets).toHaveLength(0);
  });

  it('pictures arrive whole, by path or by full address, two at once to one file', async () => {
    const { account, files, newFiles, origin } = await phoneAndServer(platform, picture);

    await Promise.all(['/1', `${origin}/1`].map(url => account.download(url, 'cache/1.jpg')));

    expect(files.contents.get('cache/1.jpg')).toEqual(PHOTO);
    expect(newFiles()).toEqual(['cache/1.jpg']);
  });

  it('a download that is cut short leaves the earlier picture as it was', async () => {
    const { account, files, newFiles } = await phoneAndServer(platform, response => {
      response.writeHead(200, { 'Content-Type': 'image/jpeg', 'Content-Length': 5000 });
      response.write('the start', () => response.destroy());
    });

    await expectAllToFail([account.download('/1', 'drafts/frontal.jpg')], NO_CONNECTION);

    expect(files.contents.get('drafts/frontal.jpg')).toEqual(PHOTO);
    expect(newFiles()).toEqual([]);
  });

  it('a full disk leaves no half picture', async () => {
    const { account, newFiles } = await phoneAndServer(platform, picture);
    device.freeBytes = 4;

    await expectAllToFail([account.download('/1', 'cache/1.jpg')], { status: null });

    expect(newFiles()).toEqual([]);
  });

  it("our server's refusal keeps its code, status and fields, and is never saved", async () => {
    const reply = refusal(400, 'invalid_request', { name: 'name_too_long', sex: 'a_newer_word' });
    const { everyKind, newFiles } = await phoneAndServer(platform, reply);

    const fields = { name: 'name_too_long', sex: 'invalid' };
    await expectAllToFail(everyKind(), { code: 'invalid_request', status: 400, fields });

    expect(newFiles()).toEqual([]);
  });

  it("a newer server's code still counts as its refusal", async () => {
    const { everyKind } = await phoneAndServer(platform, refusal(409, 'a_newer_word'));

    await expectAllToFail(everyKind(), { code: 'unexpected', status: 409 });
  });

  it('a reply whose headers never reached JavaScript is not taken for a picture', async () => {
    const { account, newFiles } = await phoneAndServer(platform, answer(200, 'text/html', '<p>'));
    device.lateEvents = true;

    await expectAllToFail([account.download('/1', 'cache/1.jpg')], NO_CONNECTION);

    expect(newFiles()).toEqual([]);
  });

  it('a finished request leaves no listener holding its body', async () => {
    const { account } = await phoneAndServer(platform, json(200, { id: 'p1' }));

    await account.getPatient('p1');

    expect(DeviceEventEmitter.listenerCount('ReactNativeBlobUtilProgress')).toBe(0);
  });
});

it("Android's failure with no message, which resolves, is a failed connection", async () => {
  const { account } = await phoneAndServer('android');
  NativeModules.ReactNativeBlobUtil.fetchBlob.mockImplementationOnce((...call) =>
    call.at(-1)(null, null, null),
  );

  await expectAllToFail([account.deletePatient('p1')], NO_CONNECTION);
});
