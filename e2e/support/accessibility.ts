import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on any serious or critical fault that axe finds on the page as it is now. */
export async function expectAccessible(page: Page): Promise<void> {
  const faults = async (): Promise<string[]> => {
    // Describing the elements that pass would take much of axe's time.
    const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
    const { violations } = await axe.setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
  };
  // Text that is still fading in has too little contrast, so a fault must last to count.
  await expect.poll(faults, { message: `Accessibility faults on ${page.url()}` }).toEqual([]);
}
