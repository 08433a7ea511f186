import { incidentKindSchema } from '@sycee/domain/api/custody-console';
import { groupPublicId } from '@sycee/domain/public-id';
import { groupAddress } from '@/core/format/addresses';
import { formatExact, formatFiat } from '@/core/format/numbers';
import { useChainName } from '@/core/wallet/use-chains';
import { auditFieldLabels, auditValueWords } from '@/locales/audit-actions';
import { custodyWords } from '@/locales/custody-console';
import { useDates, useLanguage, useWords } from '@/locales/use-words';

const BASIS_POINTS_FIELD = /(Bps|BasisPoints)$/;
/** A number under one of these fields is in US cents. */
const CENTS_FIELDS = ['minimum', 'dailyLimit', 'positionCap'];

/** `1250.5`, alone or followed by a symbol. */
const LEADING_AMOUNT = /^\d+(\.\d+)?(?= |$)/;

interface Field {
  path: string[];
  value: unknown;
}

function flattenFields(value: unknown, path: string[] = []): Field[] {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return [{ path, value }];
  return Object.entries(value).flatMap(([key, child]) => flattenFields(child, [...path, key]));
}

/** The `details` of an audit log entry, whose shape depends on the action, as translated rows. */
export function useAuditDetails(details: object): { label: string; value: string }[] {
  const labels = auditFieldLabels[useLanguage()];
  const translateValue = useWords(auditValueWords);
  const translateCustody = useWords(custodyWords);
  const getChainName = useChainName();
  const dates = useDates();

  function formatValue({ path: [name = ''], value }: Field): string {
    if (typeof value === 'boolean') return translateValue(value ? 'yes' : 'no');
    if (typeof value === 'number') {
      if (BASIS_POINTS_FIELD.test(name)) return `${value / 100}%`;
      if (CENTS_FIELDS.includes(name)) return formatFiat(value / 100, 'USD');
    }
    if (typeof value === 'string') {
      if (name === 'chain') return getChainName(value);
      if (name === 'expiresAt') return dates.dateTime(value);
      if (name === 'address') return groupAddress(value);
      if (name === 'chargedTo') return groupPublicId(value);
      const incidentKind = name === 'kind' && incidentKindSchema.safeParse(value).data;
      if (incidentKind) return translateCustody(incidentKind);
      return value.replace(LEADING_AMOUNT, (amount) => formatExact(amount));
    }
    return [value].flat().join(', ') || '—';
  }

  return flattenFields(details).map((field) => ({
    label: field.path.map((name) => labels[name] ?? name).join(' · '),
    value: formatValue(field),
  }));
}
