import type { LendItem } from '@smart-community/core/borrowing/api';
import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    Borrowing: undefined;
    LoanRequest: { item: LendItem };
    Loans: undefined;
    LendingDesk: undefined;
    LendItems: undefined;
    LendItemEditor: { item?: LendItem };
  }
}

export const borrowing: AppFeature = {
  screens: {
    Borrowing: onDemand(() => import('./BorrowingPage')),
    LoanRequest: onDemand(() => import('./LoanRequestPage')),
    Loans: onDemand(() => import('./LoansPage')),
    LendingDesk: onDemand(() => import('./LendingDeskPage')),
    LendItems: onDemand(() => import('./LendItemsPage')),
    LendItemEditor: onDemand(() => import('./LendItemEditorPage')),
  },
  homeTiles: [
    {
      screen: 'Borrowing',
      label: phrase('Borrowing', '便民借用'),
      icon: 'inventory-2',
      access: 'member',
      order: 42,
    },
  ],
  manageRows: [
    {
      screen: 'LendingDesk',
      label: phrase('Lending desk', '借还登记'),
      icon: 'swap-horiz',
      access: 'amenities.serve',
      order: 22,
      group: 'life',
    },
    {
      screen: 'LendItems',
      label: phrase('Items to borrow', '借用物品'),
      icon: 'inventory-2',
      access: 'amenities.manage',
      order: 23,
      group: 'life',
    },
  ],
};
