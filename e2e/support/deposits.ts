export function buildBankAlert(name: string, amount: string, time = '14:20'): string {
  return `[Web발신]\n신한 01/11 ${time} 110-***-123456 입금 ${amount} 잔액 1,045,000 ${name}`;
}
