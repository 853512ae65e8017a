import { createJpeg, createTransparentPng } from '@/test/support/images';

import {
  fillFields,
  getButton,
  openTab,
  pressButtons,
  selectOption,
  startAsGuest,
} from '../support/actions';
import { waitUntilStored } from '../support/estimates';
import { pickFile } from '../support/photos';
import { startWithData } from '../support/seed';
import { createLongName, seedBusiness } from './seed';

async function tourEmptyTabs({ page, visitState }) {
  await startAsGuest(page);
  for (const tab of ['Jobs', 'Estimates', 'Tools', 'Costs', 'Settings']) {
    await openTab(page, tab);
    await visitState(`empty ${tab}`);
  }
  await visitState('empty company profile', 'Company profile');
  await visitState('empty price list', 'Back', 'Price list');
  await visitState('price item form errors', 'New price item', 'Save');
  await page.goto('/estimates');
  await visitState('empty job picker', 'New estimate');
  await page.goto('/jobs/missing');
  await getButton(page, 'Go back').waitFor();
  await visitState('missing job');
}

async function tourFirstJob({ page, visitState }) {
  await startAsGuest(page);
  await visitState('job form errors', 'New job', 'Save');
  await fillFields(page, { Title: 'Bathroom', 'Customer name': 'Ada Stone' });
  await visitState('discard dialog', 'Back');
  await page.keyboard.press('Escape');
  await visitState('empty job', 'Save');
  await visitState('empty tool picker', 'Assign tool');
  await visitState('empty estimate', 'Close', 'New estimate');
  await visitState('no lines dialog', 'Preview PDF');
  await visitState('empty price picker', 'OK', 'From price list');
  await visitState('new line', 'Close', 'Custom');
  await fillFields(page, { Description: 'Skirting', Quantity: '1,250' });
  await visitState('line errors', 'Done');
  await visitState('unfinished line notice', 'Close');
  await visitState('unfinished line dialog', 'Send');
}

async function tourJobs({ page, visitState }) {
  const { job } = await startWithData(page, seedBusiness);
  await getButton(page, /^Bathroom/).waitFor();
  await visitState('jobs');
  await fillFields(page, { 'Search jobs': 'nothing' });
  await visitState('no matching jobs');
  await page.goto(`/jobs/${job.id}`);
  await getButton(page, 'Job menu').waitFor();
  await visitState('job');
  await visitState('stage menu', 'Set stage');
  await visitState('return tools dialog', 'Close as not won');
  await page.keyboard.press('Escape');
  await visitState('job menu', 'Job menu');
  await visitState('delete job dialog', 'Delete job');
  await visitState('tool picker', 'Cancel', 'Assign tool');
  await visitState("customer's jobs", 'Close', /^Show all/);
  await visitState('job form', 'Close', 'Edit job');
  await page.goto('/job-form');
  await fillFields(page, { 'Customer name': 'Ada' });
  await visitState('customer suggestions');
  await waitUntilStored(page, '"Ada"');
  await page.reload();
  await getButton(page, 'Start again').waitFor();
  await visitState('restored draft');
}

async function tourPhotos({ page, visitState }) {
  const { job } = await startWithData(page, seedBusiness);
  await page.goto(`/jobs/${job.id}`);
  await visitState('photo menu', 'Add before photo');
  await visitState('camera denied dialog', 'Take photo');
  await pickFile(page, ['Choose from library'], await createJpeg());
  await visitState('photo viewer', 'Before photo 1 of 1');
  await visitState('delete photo dialog', 'Delete photo');
  await visitState('job with a photo', 'Cancel', 'Back');
  await page.context().grantPermissions(['camera']);
  await pressButtons(page, 'Add after photo', 'Take photo');
  await page.locator('video').waitFor();
  await visitState('camera');
}

async function tourEstimateEditor({ page, visitState }) {
  await startWithData(page, seedBusiness);
  await openTab(page, 'Estimates');
  await visitState('estimates');
  await visitState('job picker', 'New estimate');
  await visitState('estimate', 'Close', /^EST-0001/);
  await visitState('pricing options', 'More options');
  await visitState('line menu', 'Actions for Strip walls');
  await pressButtons(page, 'Reorder lines');
  await page.getByTestId('drag-handle').first().waitFor();
  await visitState('reorder lines');
  await visitState('section menu', 'Done', /^Actions for Upstairs/);
  await visitState('delete section dialog', 'Delete section');
  await visitState('section sheet', 'Cancel', 'Add section');
  await pressButtons(page, 'Cancel', 'From price list');
  await page
    .getByRole('dialog')
    .getByText(/^Adhesive/)
    .click();
  await visitState('price picker');
  await visitState('edit line', 'Cancel', /^Tiles/);
  await pressButtons(page, 'Measure', 'Metres', 'Subtract opening');
  await fillFields(page, { Length: '3.2', Width: '2.5', 'Pack size (m²)': '1.44' });
  await visitState('measure sheet');
  await pressButtons(page, 'Close', 'Done', 'Custom');
  await fillFields(page, { Description: 'Adh' });
  await visitState('line suggestions');
}

async function tourSending({ page, visitState }) {
  await startWithData(page, (transaction) => seedBusiness(transaction, { company: null }));
  await openTab(page, 'Estimates');
  await visitState('note, dates and terms', /^EST-0001/, 'Note, dates and terms');
  await visitState('company set-up', 'Back', 'Send');
  await fillFields(page, { 'Company name': createLongName('Stone Tiling') });
  await pressButtons(page, 'Continue');
  await getButton(page, 'Original').waitFor();
  await visitState('sent estimate');
  await visitState('estimate menu', 'Estimate actions');
  await visitState('delete estimate dialog', 'Delete estimate');
  await visitState('preview', 'Cancel', 'Preview PDF');
  await visitState('sent version', 'Back', 'Original');
  await visitState('duplicate job picker', 'Back', 'Estimate actions', 'Duplicate to another job');
  await visitState('accepted dialog', 'Close', 'Estimate actions', 'Mark as accepted');
}

async function tourTools({ page, visitState }) {
  await startWithData(page, seedBusiness);
  await openTab(page, 'Costs');
  await visitState('costs');
  await visitState('custom cost period', 'Custom');
  await openTab(page, 'Tools');
  await visitState('tools');
  await visitState('no borrowed tools', 'Borrowed 0');
  await visitState('tool in service', 'Show all tools', /^Drill/);
  await visitState('service record', 'Open service record');
  await visitState('delete service record dialog', 'Delete service record');
  await visitState('tool form', 'Cancel', 'Back', 'Back', /^Saw/, 'Edit tool');
  await visitState('delete tool dialog', 'Back', 'Delete tool');
  await visitState('tool status menu', 'Cancel', 'Change status');
  await visitState('borrower sheet', 'Borrowed');
  await fillFields(page, { 'Borrower name': createLongName('Sam') });
  await visitState('borrowed tool', 'Save');
  await visitState('new service record', 'Add service record');
  await visitState('service tool picker', /^Tool:? Saw/);
}

async function tourSettings({ page, visitState }) {
  await startWithData(page, seedBusiness);
  await openTab(page, 'Settings');
  await pressButtons(page, 'Company profile');
  await pickFile(page, ['Choose logo'], await createTransparentPng(), 'image/png');
  await getButton(page, 'Change logo').waitFor();
  await visitState('company profile');
  await visitState('price list', 'Save', 'Price list');
  await visitState('price item', /^Adhesive/);
  await visitState('delete price item dialog', 'Delete price item');
  await visitState('estimate numbers', 'Cancel', 'Back', 'Back', 'Estimate numbers');
  await fillFields(page, { 'Next number': '412' });
  await visitState('next number dialog', 'Save');
  await pressButtons(page, 'Continue', 'Documents');
  await selectOption(page, 'Title', 'My own…');
  await visitState('document settings');
  await page.goto('/upgrade?limit=jobs');
  await getButton(page, 'Subscribe').waitFor();
  await visitState('upgrade');
  await visitState('Pro', 'Subscribe', 'Approve payment');
}

export const GUEST_TOURS = {
  'empty tabs': tourEmptyTabs,
  'first job': tourFirstJob,
  jobs: tourJobs,
  photos: tourPhotos,
  'estimate editor': tourEstimateEditor,
  sending: tourSending,
  tools: tourTools,
  settings: tourSettings,
};
