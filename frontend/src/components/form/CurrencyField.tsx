import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useFormat } from '../../format';
import { currencyName } from '../../format/currencyName';
import { currentLanguage } from '../../i18n';
import type { Option } from '../ui';
import { SelectField } from './SelectField';
import type { FieldProps } from './useField';

const COMMON = 'EUR USD GBP CHF CAD AUD JPY';
// ISO 4217. Hermes cannot list them: it has no Intl.supportedValuesOf.
const OTHERS = `AED AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CDF
  CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF
  IDR ILS INR IQD IRR ISK JMD JOD KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD
  MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD
  RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX
  UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`;
const CURRENCIES = `${COMMON} ${OTHERS}`.split(/\s+/);

function currencyOption(code: string): Option<string> {
  return {
    value: code,
    label: code,
    // Naming them all is too slow for a form's first frame, so it waits until the list opens.
    get hint(): string {
      return currencyName(code, currentLanguage());
    },
  };
}

export function CurrencyField<Values extends FieldValues>(
  props: FieldProps<Values> & { onChange?(currency: string): void },
): ReactElement {
  const { defaultCurrency } = useFormat();
  const chosen: string | null = useWatch({ control: props.control, name: props.name });
  const codes = new Set([chosen ?? defaultCurrency, defaultCurrency, ...CURRENCIES]);
  return <SelectField {...props} options={[...codes].map(currencyOption)} />;
}
