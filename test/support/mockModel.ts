import type { ProjectionModel } from '../../server/src/projections/ProjectionModel';
import { createDeferred } from './deferred';

/** A model that returns its input. Its implementation and calls are reset after each test. */
export function setUpMockModel() {
  const returnInput: ProjectionModel['edit'] = async request => request.picture;
  const edit = jest.fn(returnInput);
  afterEach(() => {
    edit.mockReset().mockImplementation(returnInput);
  });

  /** Blocks every `edit` call until the returned function is called. */
  function pauseEdits() {
    const resumed = createDeferred();
    edit.mockImplementation(async request => {
      await resumed.promise;
      return request.picture;
    });
    return resumed.resolve;
  }

  return { name: 'mock-model', generative: true, edit, pauseEdits };
}
