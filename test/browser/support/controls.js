export async function selectDropdownOption(page, dropdownLabel, optionLabel) {
    await page.getByRole('button', {name: new RegExp(`^${dropdownLabel}:`)}).click();
    await page.getByTestId('sheet').getByRole('radio', {name: optionLabel, exact: true}).click();
}

export async function openFromMore(page, routeName) {
    await page.getByTestId('tab-more').click();
    await page.getByTestId(`more-${routeName}`).click();
}
