import { useState } from 'react';

import { getItemKey, type ListItem } from '../../services/queryResult';

export interface DialogControlProps {
  isVisible: boolean;
  onClose: () => void;
}

export interface QueueDialogProps<Item, Action> extends DialogControlProps {
  item: Item;
  action: Action;
}

interface QueueDialog<Item, Action> {
  /** Null until the first opening. A closed dialog stays mounted and keeps its input. */
  dialog: { key: string; props: QueueDialogProps<Item, Action> } | null;
  openDialog: (action: Action, item: Item) => void;
}

/**
 * Holds a queue's dialog outside its rows, which a refetch can remove or recycle.
 * item stays as the operator saw it, so that the server can detect a conflict.
 */
export function useQueueDialog<
  Item extends ListItem,
  Action extends string,
>(): QueueDialog<Item, Action> {
  const [selection, setSelection] = useState<{
    action: Action;
    item: Item;
  } | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  function openDialog(action: Action, item: Item): void {
    setSelection({ action, item });
    setIsVisible(true);
  }

  return {
    dialog: selection && {
      key: `${selection.action}:${getItemKey(selection.item)}`,
      props: { ...selection, isVisible, onClose: () => setIsVisible(false) },
    },
    openDialog,
  };
}
