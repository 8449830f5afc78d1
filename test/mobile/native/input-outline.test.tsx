import { InputOutline } from '@courier/mobile/src/ui/input-outline';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Dimensions } from 'react-native';

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test.each([
  { fontScale: 1.1, expectedLineLimit: 1 },
  { fontScale: 1.15, expectedLineLimit: undefined },
])(
  "a label's line limit is $expectedLineLimit at a font scale of $fontScale",
  ({ fontScale, expectedLineLimit }) => {
    setFontScale(fontScale);

    render(<InputOutline label="Bank or reference" isEmpty isInvalid={false} />);

    const label = screen.getByText('Bank or reference', { includeHiddenElements: true });
    expect(label.props.numberOfLines).toBe(expectedLineLimit);
  },
);

test.each([
  { isMotionReduced: false, expectedDurationMs: 150 },
  { isMotionReduced: true, expectedDurationMs: 0 },
])(
  'a label floats in $expectedDurationMs ms when reduced motion is $isMotionReduced',
  async ({ isMotionReduced, expectedDurationMs }) => {
    setFontScale(1);
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);
    const start = jest.fn();
    const timingSpy = jest.spyOn(Animated, 'timing').mockReturnValueOnce({ start });
    render(<InputOutline label="Weight" isEmpty isInvalid={false} />);

    screen.rerender(<InputOutline label="Weight" isEmpty isFocused isInvalid={false} />);

    await waitFor(() => expect(start).toHaveBeenCalled());
    expect(timingSpy).toHaveBeenLastCalledWith(
      expect.anything(),
      expect.objectContaining({ toValue: 1, duration: expectedDurationMs }),
    );
  },
);
