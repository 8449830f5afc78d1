import { InputOutline } from '@courier/mobile/src/ui/input-outline';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

test.each([
  { fontScale: 1.1, expectedLineLimit: 1 },
  { fontScale: 1.15, expectedLineLimit: undefined },
])(
  "a label's line limit is $expectedLineLimit at a font scale of $fontScale",
  ({ fontScale, expectedLineLimit }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    render(<InputOutline label="Bank or reference" isEmpty isInvalid={false} />);

    const label = screen.getByText('Bank or reference', { includeHiddenElements: true });
    expect(label.props.numberOfLines).toBe(expectedLineLimit);
  },
);
