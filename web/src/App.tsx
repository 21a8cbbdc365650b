import { NotFoundPage } from './NotFoundPage';
import { OrderFormPage } from './orderForm/OrderFormPage';
import { OrderLinkPage } from './orderLink/OrderLinkPage';
import type { PageData } from './types';

export function App({ pageData }: { pageData: PageData }) {
  switch (pageData.view) {
    case 'form':
      return <OrderFormPage initialPage={pageData.content} />;
    case 'order':
      return <OrderLinkPage initialOrder={pageData.content} />;
    default:
      return <NotFoundPage view={pageData.view} />;
  }
}
