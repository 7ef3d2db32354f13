import { useEffect, useState, type ReactElement } from 'react';
import { CONTROLS_PATH, MODEL_BEHAVIOURS, type ServerState } from '../../preview/controls';

async function fetchServerState(): Promise<ServerState | null> {
  const response = await fetch(CONTROLS_PATH);
  return response.json();
}

export function ServerControls(): ReactElement | null {
  const [serverState, setServerState] = useState<ServerState | null>(null);

  async function refreshServerState(): Promise<void> {
    setServerState(await fetchServerState());
  }

  async function setModelBehaviour(behaviour: string): Promise<void> {
    await fetch(`${CONTROLS_PATH}/${behaviour}`, { method: 'PUT' });
    await refreshServerState();
  }

  useEffect(() => {
    void refreshServerState();
  }, []);
  if (!serverState) return null;

  return (
    <>
      <fieldset>
        <legend>Model</legend>
        {serverState.modelBehaviour ? (
          <label>
            The retoucher will
            <select
              value={serverState.modelBehaviour}
              onChange={({ target }) => setModelBehaviour(target.value)}
            >
              {MODEL_BEHAVIOURS.map(behaviour => (
                <option key={behaviour}>{behaviour}</option>
              ))}
            </select>
          </label>
        ) : (
          <p>The model at MODEL_URL is in use.</p>
        )}
      </fieldset>
      <fieldset>
        <legend>Inbox</legend>
        <button onClick={refreshServerState}>Check for mail</button>
        {serverState.messages.toReversed().map(({ to, subject, text, receivedAt }) => (
          <p key={receivedAt}>
            <strong>{subject}</strong>
            {`\n${to}\n${text}`}
          </p>
        ))}
      </fieldset>
    </>
  );
}
