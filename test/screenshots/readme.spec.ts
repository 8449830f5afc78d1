import { expect } from '@playwright/test';
import sharp from 'sharp';
import { takeStableScreenshot, test } from './fixtures';

const GAP_PIXELS = 24;
const BACKGROUND = '#cfd6de';

test('five screens side by side', async ({ openPhone }) => {
  const screenshots = [];
  async function captureScreen(phone, visibleText) {
    await expect(phone.getText(visibleText).first()).toBeVisible();
    await phone.page.mouse.move(0, 0);
    screenshots.push(await takeStableScreenshot(phone.page));
  }

  const courier = await openPhone('courier.bdo', { locale: 'id-ID', deviceScaleFactor: 1.5 });
  await captureScreen(courier, 'Antaran berikutnya');
  const agent = await openPhone('agent.bdo', { deviceScaleFactor: 1.5 });
  await agent.openTab('Receipts');
  await captureScreen(agent, 'Created');
  await agent.navigate('/receipts?status=out_for_delivery');
  await agent.getRow('WBJKT').filter({ hasText: 'Out for delivery' }).first().click();
  await captureScreen(agent, 'Timeline');
  await agent.navigate('/manifests');
  await agent.getRow('MFBDO').first().click();
  await captureScreen(agent, 'Opened at');
  await agent.navigate('/cash/day');
  await agent.getButton('Previous day').click();
  await captureScreen(agent, 'Handed over');

  const row = await sharp(screenshots, {
    join: { across: screenshots.length, shim: GAP_PIXELS, background: BACKGROUND },
  })
    .png()
    .toBuffer();
  const margins = { top: GAP_PIXELS, bottom: GAP_PIXELS, left: GAP_PIXELS, right: GAP_PIXELS };
  await sharp(row)
    .extend({ ...margins, background: BACKGROUND })
    .png({ palette: true })
    .toFile('docs/images/screens.png');
});

test('the workbench', async ({ page, workbenchUrl }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto(workbenchUrl);
  for (const name of ['A', 'B']) {
    const screen = page.getByTitle(`Screen of phone ${name}`).contentFrame();
    await expect(screen.getByText('0 pending · synced')).toBeVisible({ timeout: 60_000 });
  }
  await sharp(await takeStableScreenshot(page))
    .png({ palette: true })
    .toFile('docs/images/workbench.png');
});
