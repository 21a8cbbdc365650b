import './styles/base.css';

import { createRoot } from 'react-dom/client';

import { App } from './App';
import { initializeTranslations } from './i18n';
import type { PageData } from './types';

const pageData: PageData = JSON.parse(document.getElementById('page-data')!.textContent);

// A page restored from the back-forward cache would show the draft of an order already placed.
window.addEventListener('pageshow', event => {
  if (event.persisted) {
    location.reload();
  }
});

initializeTranslations();
createRoot(document.getElementById('root')!).render(<App pageData={pageData} />);
