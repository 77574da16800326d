import { Platform } from 'react-native';

import { createAppStoreBilling } from './createAppStoreBilling';
import { createPlayBilling } from './createPlayBilling';
import type { Billing } from './types';
import { getAppStoreBillingModule } from '../../../modules/app-store-billing/getAppStoreBillingModule';
import { getPlayBillingModule } from '../../../modules/play-billing/getPlayBillingModule';
import { createSettingsStorage } from '../storage/createSettingsStorage';

export function createStoreBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(getAppStoreBillingModule())
    : createPlayBilling(getPlayBillingModule(), createSettingsStorage());
}
