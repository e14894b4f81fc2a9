import { NavigationContext } from '@react-navigation/native';
import { use, useState, useSyncExternalStore } from 'react';

import { useAppStore } from '@/context/StoreProvider';
import type { BusinessDocument } from '@/domain/schemas/document';
import { getLoadedDocument } from '@/store/app-store';

/**
 * Reads part of the document and re-renders when its identity changes. selectValue must return a
 * primitive or an existing object, never a new one. A screen that is not focused skips commits
 * and updates when it regains focus.
 */
export function useDocumentValue<Value>(selectValue: (document: BusinessDocument) => Value): Value {
  const store = useAppStore();
  const navigation = use(NavigationContext);

  function subscribe(onChange: () => void) {
    const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
    const unsubscribeFromStore = store.subscribe(() => {
      if (navigation?.isFocused() ?? true) onChange();
    });
    return () => {
      unsubscribeFromFocus?.();
      unsubscribeFromStore();
    };
  }

  return useSyncExternalStore(subscribe, () => selectValue(getLoadedDocument(store.getState())));
}

/** Reads the whole document. Rows and forms use useDocumentValue, which re-renders less. */
export function useDocument(): BusinessDocument {
  return useDocumentValue((document) => document);
}

/** Returns a function that reads the latest document in an event handler, without subscribing. */
export function useDocumentGetter(): () => BusinessDocument {
  const store = useAppStore();
  return () => getLoadedDocument(store.getState());
}

/** The document at the first render, so that a form's figures do not change while it closes. */
export function useDocumentSnapshot(): BusinessDocument {
  const getDocument = useDocumentGetter();
  const [document] = useState(getDocument);
  return document;
}
