import { reaction } from 'mobx';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../components/toast';
import { useTranslate } from '../i18n/localizationContext';
import { useAppStores } from '../stores/AppStores';
import type { StorageFailure } from '../types/storedData';

/** Shows storage failures, including one that occurred before the first frame. Mount it after `ToastHost`. */
export function StorageFailureToast(): null {
  const stores = useAppStores();
  const translate = useTranslate();
  const showFailure = useEffectEvent((failure: StorageFailure) =>
    showToast(translate(`storage.${failure}`), 'error'),
  );
  useEffect(
    () =>
      reaction(
        () => stores.storageNotice,
        (notice) => notice && showFailure(notice.failure),
        { fireImmediately: true },
      ),
    [stores],
  );
  return null;
}
