import type Decimal from 'decimal.js';

import { Card } from '@Components/Card';
import { Section } from '@Components/Section';
import { ValueRow } from '@Components/ValueRow';
import { ACCENT_COLOR } from '@Constants/Theme';
import type { PaySummary } from '@Domain/Pay/calculatePaySummary';
import { buildPayBreakdown } from '@Domain/Pay/payBreakdown';
import { useFormatters } from '@Hooks/useDeviceState';
import { formatDuration } from '@Utils/text';

interface PayCardProps {
  summary: PaySummary;
  currency: string;
}

export function NetPayCard({
  summary,
  currency,
  isTinted,
}: PayCardProps & { isTinted?: boolean }): React.ReactNode {
  const { formatMoney } = useFormatters();
  const formatWithheld = (amount: Decimal): string =>
    formatMoney(amount.isZero() ? amount : amount.negated(), currency);

  return (
    <Card tint={isTinted ? ACCENT_COLOR : undefined}>
      <ValueRow
        label="Gross"
        detail={formatDuration(summary.paidMinutes)}
        value={formatMoney(summary.gross, currency)}
      />
      {summary.deductions.map(({ name, amount }, index) => (
        <ValueRow key={index} label={name} value={formatWithheld(amount)} />
      ))}
      <ValueRow label="Tax" value={formatWithheld(summary.tax)} />
      <ValueRow isTotal label="Estimated net" value={formatMoney(summary.net, currency)} />
    </Card>
  );
}

export function BreakdownCard({ summary, currency }: PayCardProps): React.ReactNode {
  const { formatMoney, formatRate } = useFormatters();
  const lines = buildPayBreakdown(summary.shiftPays);
  if (lines.length === 0) return null;

  return (
    <Section title="Check against your payslip">
      <Card>
        {lines.map(({ label, minutes, rate, amount }, index) => (
          <ValueRow
            key={index}
            label={label}
            detail={`${formatDuration(minutes)} ${rate ? `at ${formatRate(rate, currency)}` : 'of overtime'}`}
            value={formatMoney(amount, currency)}
          />
        ))}
      </Card>
    </Section>
  );
}
