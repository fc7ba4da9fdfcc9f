import {useState} from 'react';
import {SIMULATIONS} from '../billing/localBilling';
import './billingControls.css';

export function BillingControls() {
  const [outcome, setOutcome] = useState('');
  return (
    <fieldset>
      <legend>Local billing</legend>
      {Object.entries(SIMULATIONS).map(([label, simulate]) => (
        <button
          key={label}
          type="button"
          onClick={async () => setOutcome(await simulate())}>
          {label}
        </button>
      ))}
      <p aria-live="polite">{outcome}</p>
    </fieldset>
  );
}
