import type { Bill, PaymentMethod } from '@smart-community/core/bills/api';
import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Bills: undefined;
    Bill: { id: string };
    OfficeBills: undefined;
    OfficeBill: { id: string };
    BillEditor: { bill?: Bill };
    ImportBills: undefined;
    PaymentMethods: undefined;
    PaymentMethodEditor: { method?: PaymentMethod };
  }
}

const forOffice = { access: 'bills.manage', group: 'services' } as const;

export const bills: AppFeature = {
  screens: {
    Bills: onDemand(() => import('./BillsPage')),
    Bill: onDemand(() => import('./BillPage')),
    OfficeBills: onDemand(() => import('./manage/OfficeBillsPage')),
    OfficeBill: onDemand(() => import('./manage/OfficeBillPage')),
    BillEditor: onDemand(() => import('./manage/BillEditorPage')),
    ImportBills: onDemand(() => import('./manage/ImportBillsPage')),
    PaymentMethods: onDemand(() => import('./manage/PaymentMethodsPage')),
    PaymentMethodEditor: onDemand(() => import('./manage/PaymentMethodEditorPage')),
  },
  homeTiles: [
    {
      screen: 'Bills',
      label: phrase('Bills', '账单缴费'),
      icon: 'receipt-long',
      access: 'resident',
      order: 12,
      tone: 'caution',
    },
  ],
  manageRows: [
    { ...forOffice, screen: 'OfficeBills', label: phrase('Bills', '账单'), icon: 'receipt-long', order: 30 },
    {
      ...forOffice,
      screen: 'ImportBills',
      label: phrase('Import bills', '导入账单'),
      icon: 'post-add',
      order: 31,
    },
    {
      ...forOffice,
      screen: 'PaymentMethods',
      label: phrase('Payment methods', '缴费方式'),
      icon: 'account-balance',
      order: 32,
    },
  ],
  slots: {
    homeSection: { order: 10, access: 'resident', Component: onDemand(() => import('./UnpaidTotal')) },
  },
};
