import { createCamera } from '@courier/mobile/src/platform/camera';
import { createWritableFlag } from '@courier/mobile/src/platform/observable-flag';
import { act, createElement, createRef, useImperativeHandle } from 'react';
import { create } from 'react-test-renderer';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

beforeAll(() => {
  vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
  vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
});

afterAll(() => {
  vi.unstubAllGlobals();
});

const PICTURE = { uri: 'file:///cache/Camera/1.jpg', width: 3000, height: 4000 };

function setUpCamera({ isGranted = true, promptAnswer = false } = {}) {
  const renderedProps = [];
  const showPrompt = vi.fn(async () => ({ granted: promptAnswer }));
  const takePictureAsync = vi.fn(async () => PICTURE);
  const library = {
    Camera: {
      getCameraPermissionsAsync: async () => ({ granted: isGranted }),
      requestCameraPermissionsAsync: showPrompt,
    },
    CameraView({ ref, ...props }) {
      renderedProps.push(props);
      useImperativeHandle(ref, () => ({ takePictureAsync }));
      return null;
    },
  };
  const camera = createCamera(library, createWritableFlag(true));
  let renderer;
  function renderViewfinder(props) {
    const element = createElement(camera.Viewfinder, props);
    act(() => {
      if (renderer) renderer.update(element);
      else renderer = create(element);
    });
    return renderedProps.at(-1);
  }
  return { camera, showPrompt, renderViewfinder };
}

test('a granted permission is not requested again', async () => {
  const { camera, showPrompt } = setUpCamera({ isGranted: true });
  expect(await camera.requestPermission()).toBe(true);
  expect(showPrompt).not.toHaveBeenCalled();
});

test.each([true, false])(
  'a missing permission resolves to the prompt answer %s',
  async (promptAnswer) => {
    const { camera } = setUpCamera({ isGranted: false, promptAnswer });
    expect(await camera.requestPermission()).toBe(promptAnswer);
  },
);

test('the view decodes Code128, QR and Code39 with the default focus mode', () => {
  const viewProps = setUpCamera().renderViewfinder({ onBarcode: vi.fn() });
  expect(viewProps.barcodeScannerSettings).toEqual({ barcodeTypes: ['code128', 'qr', 'code39'] });
  expect(viewProps).not.toHaveProperty('autofocus');
});

test('a view without onBarcode decodes no frames', () => {
  expect(setUpCamera().renderViewfinder({}).onBarcodeScanned).toBeUndefined();
});

test('the torch and the zoom reach the view', () => {
  const { renderViewfinder } = setUpCamera();
  expect(renderViewfinder({ isTorchOn: false, isZoomed: false })).toMatchObject({
    enableTorch: false,
    zoom: 0,
  });
  expect(renderViewfinder({ isTorchOn: true, isZoomed: true })).toMatchObject({
    enableTorch: true,
    zoom: 0.3,
  });
});

test('a view that keeps its first callback reaches the latest onBarcode', () => {
  const { renderViewfinder } = setUpCamera();
  const latestListener = vi.fn();
  const firstProps = renderViewfinder({ onBarcode: vi.fn() });
  renderViewfinder({ onBarcode: latestListener });
  firstProps.onBarcodeScanned({ type: 'code128', data: 'WBJKT000001237' });
  expect(latestListener).toHaveBeenCalledExactlyOnceWith('WBJKT000001237');
});

test('takePicture returns the picture of the view', async () => {
  const ref = createRef();
  setUpCamera().renderViewfinder({ ref });
  expect(await ref.current.takePicture()).toEqual(PICTURE);
});
