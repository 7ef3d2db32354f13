import type { Still } from '@semblante/domain';
import { useEffect, useImperativeHandle } from 'react';
import type { Shutter, ViewfinderProps } from '../../../src/services/camera/Camera';
import type { ShotFiles } from '../../../src/types/session';
import { createFace } from '../../support/GuideSimulator';

/** By default, `takeStill` calls `writeFile` and returns a valid still of the current angle. */
export function createMockCamera(writeFile: (path: string) => void) {
  let mountedProps: ViewfinderProps | null = null;

  function writeStill(paths: ShotFiles, faces = [createFace(mountedProps!.angle)]): Still {
    writeFile(paths.photo);
    writeFile(paths.thumbnail);
    return { width: 1536, height: 2048, faces, contours: null };
  }

  const takeStill: jest.MockedFunction<Shutter['takeStill']> = jest.fn();
  takeStill.mockImplementation(async paths => writeStill(paths));
  const onRender = jest.fn();

  function Viewfinder(props: ViewfinderProps) {
    onRender();
    useImperativeHandle(props.ref, () => ({ takeStill }));
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return null;
  }

  return {
    Viewfinder,
    takeStill,
    writeStill,
    onRender,
    getProps: () => mountedProps!,
    isRunning: () => mountedProps?.active ?? false,
  };
}
