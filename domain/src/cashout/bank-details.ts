import type { BankDetails } from '../api/cashout';

const numberOf = (details: BankDetails) =>
  details.kind === 'iban' ? details.iban : details.accountNumber;

export const bankCodeOf = (details: BankDetails) =>
  details.kind === 'iban' ? details.bic : details.bankCode;

export const groupedNumber = (details: BankDetails) =>
  numberOf(details).replace(/.{4}(?=.)/g, '$& ');

export const maskedNumber = (details: BankDetails) =>
  `${details.kind === 'iban' ? `${details.iban.slice(0, 4)} ` : ''}•••• ${numberOf(details).slice(-4)}`;
