import { action, makeObservable, observable } from 'mobx';
import { resolveLanguage } from '../i18n/createLocalization';
import type { AppServices } from '../types/services';
import type { Language } from '../types/translation';

/** The device conditions that the app follows. */
export class DeviceStore {
  isAppActive = true;
  isMotionReduced = false;
  language: Language;

  constructor(private readonly services: AppServices) {
    this.language = resolveLanguage(services.getLanguageTag());
    makeObservable(this, { isAppActive: observable, isMotionReduced: observable, language: observable });
  }

  /** Starts following the device. Returns the function that stops. */
  subscribe(): () => void {
    const unsubscribeFromActivity = this.services.appActivity.subscribe(
      action((isAppActive: boolean) => {
        this.isAppActive = isAppActive;
        // Android keeps the process when the user changes the language in the system settings.
        this.language = resolveLanguage(this.services.getLanguageTag());
      }),
    );
    const unsubscribeFromMotion = this.services.reducedMotion.subscribe(
      action((isMotionReduced: boolean) => {
        this.isMotionReduced = isMotionReduced;
      }),
    );
    return () => {
      unsubscribeFromActivity();
      unsubscribeFromMotion();
    };
  }
}
