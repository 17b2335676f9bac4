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
    1031, 1065, 1098, 1099 misc, 1099 nec, 1099 s, 1120, 3520, 83 b, 8949, 941, adjusted gross,
    agi$, amend my return, amt, annual exclusion, annual return, appraisal district, as a dependent,
    as dependents, assessed value, assessor, ato, audit, auditor, cgt, charitable deduction,
    claim me, claim my child, claim my daughter, claim my son, claimed me, cost basis, cpa, cra,
    depreciation, early withdrawal, earned income, earned income credit, eitc, enrolled agent,
    estimated payments, excise, failure to file, federal return, fica, file jointly, file late,
    filed jointly, filed late, finanzamt, foreign income, form 709, gross income, h r block,
    havent filed, homestead exemption, hst, ir35, itemize, itin, itr$, joint return, kept my refund,
    lifetime exemption, like kind, mill rate, millage, my return, national insurance, never filed,
    nexus, nil rate band, non dom, not collectible, notice of deficiency, our return, pass through,
    paye$, penalty abatement, permanent establishment, personal allowance, qsbs, recapture,
    remittance basis, rental income, report cash, report income, report the income,
    retention credit, revenue officer, reverse charge, schedule e, schedule k, sdlt, state return,
    stepped up, stimulus check, streamlined procedure, substantial presence, tariff, tax, taxes,
    tds, transfer pricing, trust fund penalty, trust fund recovery, turbotax, undeclared,
    underreported, unfiled, unreported, voluntary disclosure, w 2, w 4, w 8ben, w 9, w2, w4, w9,
    wash sale, write off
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
