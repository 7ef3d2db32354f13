import { XMLValidator } from 'fast-xml-parser';
import { listSourceFiles, readText } from './support/projectFiles';

const XML_FILE = /\.(xml|plist|xcprivacy|xcscheme)$/;

const nativePaths = [...listSourceFiles('ios'), ...listSourceFiles('android')];

test.each(nativePaths.filter(path => XML_FILE.test(path)))('%s is well-formed XML', path => {
  expect(XMLValidator.validate(readText(path))).toBe(true);
});
