import { expect, test } from './support/test';

test('acceptance check 2: a menu item with a required option group', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp(owner);
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Lettering cake');
  await page.getByLabel('Base price').fill('32,000');
  await page.getByRole('button', { name: 'Add option group' }).click();
  await page.getByLabel('Group name').fill('Size');

  await page.getByRole('button', { name: 'Remove choice 1' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Add at least one choice.')).toBeVisible();
  expect((await owner.send('GET', '/menu-items')).items).toEqual([]);

  await page.getByRole('button', { name: 'Add choice' }).click();
  await page.getByRole('button', { name: 'Add choice' }).click();
  await page.getByLabel('Choice 1', { exact: true }).fill('15 cm');
  await page.getByLabel('Choice 2', { exact: true }).fill('18 cm');
  await page.getByLabel('Price of choice 2', { exact: true }).fill('8000');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Lettering cake ₩32,000 Size' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Show Lettering cake' })).toBeChecked();
  const { items } = await owner.send('GET', '/menu-items');
  expect(items[0].optionGroups).toMatchObject([
    {
      name: 'Size',
      required: true,
      multi: false,
      choices: [{ priceDelta: 0 }, { priceDelta: 8000 }],
    },
  ]);
});

test('dragging a handle reorders the menu', async ({ page, openApp, owner }) => {
  for (const name of ['Cake', 'Macarons', 'Tart']) {
    await owner.send('POST', '/menu-items', { name, basePrice: 10_000 });
  }
  await openApp(owner);
  await page.getByRole('tab', { name: 'Menu' }).click();

  await page
    .getByRole('button', { name: 'Reorder Cake' })
    .dragTo(page.getByRole('button', { name: 'Reorder Tart' }), { steps: 20 });

  await expect
    .poll(async () => (await owner.send('GET', '/menu-items')).items.map(item => item.name))
    .toEqual(['Macarons', 'Tart', 'Cake']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a refused photo keeps the form, and a real one is saved', async ({
  page,
  openApp,
  owner,
}) => {
  const pickPhoto = async (file: string) => {
    await page.getByRole('button', { name: 'Item photo' }).click();
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose from library' }).click();
    await (await fileChooser).setFiles(file);
  };
  await openApp(owner);
  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Macarons');
  await page.getByLabel('Base price').fill('18000');

  await pickPhoto('package.json');
  await expect(page.getByText("This file isn't a photo we can read.")).toBeVisible();
  const upload = page.waitForResponse(
    response => response.url().endsWith('/media') && response.status() === 201,
  );
  await pickPhoto('server/dev/demo/photos/macarons.png');
  await upload;
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await owner.send('GET', '/menu-items')).items)
    .toMatchObject([{ name: 'Macarons', photoUrl: expect.stringContaining('/media/') }]);
});
