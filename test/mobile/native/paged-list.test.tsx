// Fails without FlashList's file in patches/.
import { PagedList } from '@courier/mobile/src/ui/paged-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 64 } } };

// FlashList updates its state from timers, which no act() scope would enclose.
jest.useFakeTimers();

function NameList({ names }) {
  return (
    <PagedList
      items={names}
      getKey={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      emptyState={null}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('the late layout event of a row that has left the list is ignored', async () => {
  render(<NameList names={['Ani', 'Budi']} />);
  const handleLayout = findLayoutHandler(await screen.findByText('Budi'));

  screen.rerender(<NameList names={['Ani']} />);

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
