import { act, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { BackHandler, Platform } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { confirmAction, showActionSheet } from '../store/overlayStore';
import { openTestPhone } from '../testing/testPhone';
import { Sheet } from './Sheet';
import { SwipeableRow } from './SwipeableRow';

const backListeners = new Set();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Calls the listeners as Android does: the newest first, until one returns true. */
const pressBack = () => act(async () => [...backListeners].reverse().some((listener) => listener()));
const openDialog = () => act(() => void confirmAction({ title: 'Dialog', confirmLabel: 'Delete' }));

async function renderScreen(Screen) {
  const phone = await openTestPhone();
  return phone.renderScreen(Screen);
}

async function renderSheet() {
  const result = await renderScreen(() => null);
  act(() => showActionSheet({ title: 'Sheet', actions: [] }));
  await screen.findByText('Sheet');
  return result;
}

if (Platform.OS === 'android') {
  describe('the Android back button', () => {
    it('closes a sheet instead of the screen', async () => {
      const { navigation } = await renderSheet();

      await pressBack();

      expect(screen.queryByText('Sheet')).toBeNull();
      expect(navigation.getCurrentRoute().name).toBe('Tested');
    });

    it('closes a dialog instead of the sheet below it', async () => {
      await renderSheet();
      openDialog();

      await pressBack();

      expect(screen.queryByText('Dialog')).toBeNull();
      expect(screen.getByText('Sheet')).toBeOnTheScreen();
    });

    it('asks before it closes a form with unsaved edits', async () => {
      await renderScreen(function EditedForm() {
        useDiscardConfirmation(true);
        return null;
      });

      await pressBack();

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  });
}

describe('Sheet', () => {
  it('is hidden from screen readers below a dialog', async () => {
    await renderSheet();

    openDialog();

    expect(screen.queryByText('Sheet')).toBeNull();
  });

  it('is hidden from screen readers below another sheet', async () => {
    await renderScreen(() => <Sheet isVisible title="Lower sheet" onClose={jest.fn()} />);
    await screen.findByText('Lower sheet');

    act(() => showActionSheet({ title: 'Upper sheet', actions: [] }));

    expect(screen.queryByText('Lower sheet')).toBeNull();
  });
});

describe('SwipeableRow', () => {
  const actions = [{ label: 'Delete', icon: Trash, onPress: jest.fn() }];

  function renderRows() {
    return renderScreen(() =>
      ['first', 'second'].map((id) => (
        <SwipeableRow key={id} itemId={id} title={id} actions={actions} onPress={jest.fn()}>
          {() => null}
        </SwipeableRow>
      )),
    );
  }

  /** Starts to drag the row at `index`, and returns a spy on its `close` method. */
  function startDrag(index) {
    const { ref, onSwipeableOpenStartDrag } = screen.UNSAFE_getAllByType(Swipeable)[index].props;
    const closeRow = jest.fn();
    // The drag renders the row again, which replaces its methods.
    ref.current = { ...ref.current, close: closeRow };
    act(() => onSwipeableOpenStartDrag());
    ref.current = { ...ref.current, close: closeRow };
    return closeRow;
  }

  it('closes when another row is dragged', async () => {
    await renderRows();
    const closeRow = startDrag(0);

    startDrag(1);

    expect(closeRow).toHaveBeenCalled();
  });

  it('does not close when it is dragged a second time', async () => {
    await renderRows();
    const closeRow = startDrag(0);

    startDrag(0);

    expect(closeRow).not.toHaveBeenCalled();
  });
});
