export const enforcement = {
  decisive: `
    341 meeting, attachment of earnings, automatic stay, bailiff, bank levy, bankrupt, bankruptcy,
    cabot, ccj, ch 13, ch 7, chapter 11, chapter 13, chapter 7, charging order, collect a judgment,
    collect my judgment, collect on a judgment, collect the judgment, collection agency,
    collection company, collections agency, collections company, consumer proposal,
    county court judgment, credit card debt, debt buyer, debt collection, debt collector,
    debt consolidation, debt management, debt relief, debt settlement, debt validation,
    default judgement, default judgment, deficiency balance, deficiency judgment,
    enforce a judgment, enforce the judgment, enforcement agent, enforcement file,
    enforcement office, enforcement proceeding, execution office, fdcpa, foreclose, foreclosure,
    garnish, garnishee, garnishment, haciz, icra, in collections, insolvency, insolvent, iva$,
    judgement proof, judgment creditor, judgment debtor, judgment lien, judgment proof, konkordato,
    lowell, lvnv, medical debt, midland credit, midland funding, old debt, order to pay,
    payment order, portfolio recovery, proof of claim, reaffirmation, repo$, repoed, repossess,
    repossession, sent to collections, statutory demand, to collections, wage attachment,
    winding up petition, writ of execution
  `,
  strong: `
    account frozen, account is frozen, account was frozen, accounts are frozen, amex, bad check,
    bad debt, behind on payments, being sued for, borrowed money, bounced check, bounced cheque,
    cavalry, charge off, charged off, cheque bounce, co sign, co signer, collections, collector,
    cosign, cosigner, credit bureau, credit file, credit report, creditor, debt, debtor, default on,
    defaulted, delinquent, dischargeable, discover card, exempt income, fell behind, forbearance,
    fraudulent transfer, freeze my, froze my, frozen account, guarantor, hire purchase, in default,
    iou, judgement, judgement against, judgment, judgment against, lend money, lent, levy, lien,
    lienholder, liquidator, loan modification, loan shark, loaned, means test, missed payments,
    money judgment, money owed, months behind on, notice of default, original creditor, owe money,
    owed money, owes me, owes us, paid me back, past due, pay for delete, pay her back,
    pay him back, pay it back, pay me back, payday loan, payments behind, personal loan,
    promissory note, receivership, recovery agent, reinstate the loan, right of offset,
    satisfaction of judgment, satisfy the judgment, seize, seizure, senet, sheriffs sale,
    short sale, statute barred, stopped paying, student loan, sued by, synchrony, time barred,
    title loan, trustee sale, unpaid loan, unsecured, usury, wage assignment, won a judgement,
    won a judgment, won in small claims, wont pay me, writ
  `,
  moderate: `
    arrears, auction, borrow, borrower, capital one, collateral, collect, collection, credit card,
    credit score, credit union, default, discharge, emi, enforcement, equifax, exempt, experian,
    finance company, hospital bill, installment, instalment, interest rate, lend, lender,
    liquidation, loan, medical bill, monthly payments, mortgage, my credit, navient, outstanding,
    overdue, owe, owe me, pay back, pay off, payment plan, payoff, principal, repay, repayment,
    sallie mae, statute of limitations, transunion, unpaid bill
  `,
  weak: `
    afford, assets, balance, bank, bank account, bills, enforce, freeze, frozen, hardship, interest,
    money, payments, served, settle, settlement, small claims, sued, summons, unpaid
  `,
};
