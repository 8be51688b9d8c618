import type { Bill, PaymentMethod } from '@smart-community/core/bills/api';
import { phrase } from '@smart-community/core/phrase';
import { lazy } from 'react';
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
    Bills: lazy(() => import('./BillsPage')),
    Bill: lazy(() => import('./BillPage')),
    OfficeBills: lazy(() => import('./manage/OfficeBillsPage')),
    OfficeBill: lazy(() => import('./manage/OfficeBillPage')),
    BillEditor: lazy(() => import('./manage/BillEditorPage')),
    ImportBills: lazy(() => import('./manage/ImportBillsPage')),
    PaymentMethods: lazy(() => import('./manage/PaymentMethodsPage')),
    PaymentMethodEditor: lazy(() => import('./manage/PaymentMethodEditorPage')),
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
  slots: { homeSection: { order: 10, access: 'resident', Component: lazy(() => import('./UnpaidTotal')) } },
};
