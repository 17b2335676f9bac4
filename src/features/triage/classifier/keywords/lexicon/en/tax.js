export const tax = {
  decisive: `
    1040, 1099 c, 1099 k, amended return, avoid tax, back taxes, capital gain, capital loss,
    corporate tax, corporation tax, council tax, cp2000, customs duty, department of revenue,
    double taxation, estate tax, fatca, fbar, federal tax, file my taxes, file taxes,
    filing jointly, filing separately, filing status, for tax, franchise tax board, gift tax, gst,
    head of household, hmrc, iht, import duty, income tax, inheritance tax, injured spouse,
    innocent spouse, internal revenue, irs, kdv, offer in compromise, overtaxed, owe taxes,
    paid tax, pay tax, payroll tax, property tax, revenue agency, sales tax, schedule c,
    self assessment, self employment tax, stamp duty, standard deduction, state tax, tax assessment,
    tax attorney, tax audit, tax authority, tax avoidance, tax bill, tax bracket, tax code,
    tax consequences, tax court, tax credit, tax debt, tax deductible, tax deduction, tax evasion,
    tax exempt, tax filing, tax fine, tax form, tax fraud, tax free, tax implications,
    tax inspector, tax law, tax lawyer, tax levy, tax liability, tax lien, tax office, tax on,
    tax penalty, tax preparer, tax purposes, tax rate, tax refund, tax residence, tax residency,
    tax resident, tax return, tax rules, tax treaty, tax withholding, tax year, taxable, taxation,
    taxed, taxed on, taxman, taxpayer, unpaid taxes, use tax, vat, vehicle tax, vergi,
    wheres my refund, withholding tax
  `,
  strong: `
    1031, 1120, 83 b, 941, amt, annual return, as a dependent, as dependents, assessed value,
    assessor, ato, audit, auditor, charitable deduction, claim me, claimed me, cost basis, cpa, cra,
    depreciation, earned income, earned income credit, eitc, estimated payments, excise,
    failure to file, federal return, fica, file jointly, file late, filed jointly, filed late,
    finanzamt, foreign income, gross income, h r block, homestead exemption, ir35, itemize, itin,
    joint return, like kind, my return, national insurance, nexus, nil rate band, our return,
    pass through, paye$, qsbs, remittance basis, rental income, report cash, report income,
    report the income, retention credit, revenue officer, reverse charge, state return, stepped up,
    stimulus check, tariff, tax, taxes, tds, turbotax, undeclared, underreported, unfiled,
    unreported, voluntary disclosure, w 2, w 4, w 8ben, w 9, w2, w4, w9, wash sale, write off
  `,
  moderate: `
    1099, accountant, assessment, bitcoin, bookkeeper, business expense, crypto, cryptocurrency,
    customs, declaration, declare, deduct, deductible, deduction, dependent, donation, exemption,
    fiscal, gains, have to report, income, offshore, penalties, quarterly, roth, self employed,
    winnings, withholding
  `,
  weak: `
    charity, dividends, earn, earnings, exempt, expenses, federal, filing, freelance, gift, lottery,
    owe, penalty, profit, receipts, revenue, stocks, threshold, withheld
  `,
};
