import { upgradeDocument } from '../upgrade';

test('a released store rounds cash down to 50 centavos and takes no vouchers', () => {
  expect(upgradeDocument('profile', { name: 'La Esquina' })).toMatchObject({
    cashRounding: { stepCents: 50, direction: 'down' },
    acceptsVouchers: false,
  });
});

test('a setting that the profile already has is kept', () => {
  expect(upgradeDocument('profile', { acceptsVouchers: true }).acceptsVouchers).toBe(true);
});
