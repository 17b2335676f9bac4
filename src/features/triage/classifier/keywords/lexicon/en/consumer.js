export const consumer = {
  decisive: `
    bait and switch, bbb, better business bureau, car dealer, charge back, chargeback, consumer,
    consumer court, consumer law, consumer protection, consumer rights, cooling off, dealership,
    deceptive trade, defective product, denied boarding, distance selling, eu261, extended warranty,
    false advertising, faulty product, fit for purpose, flight canceled, flight cancelled,
    flight delay, flight was canceled, flight was cancelled, full refund, gym membership,
    hakem heyeti, hepsiburada, lemon law, lost luggage, merchantability, misleading advertising,
    no refund, not as described, package holiday, partial refund, product liability, refund policy,
    refuse to refund, restocking fee, return policy, right of withdrawal, sale of goods act,
    section 75, store credit, timeshare, trading standards, trendyol, under guarantee, used car,
    warranty
  `,
  strong: `
    advertised, airline, all sales are final, amazon, arrived damaged, auto renew, auto renewal,
    auto shop, baggage, banned my account, best buy, body shop, booking com, bought online,
    broadband, cancellation fee, car rental, carfax, cfpb, charged my card, charged my credit card,
    charged twice, check engine, comcast, contractor took, costco, coupon, customer service,
    customer support, dealer, defect, defective, dispute the charge, door to door, double charged,
    dry cleaner, ebay, energy supplier, expedia, faulty, food poisoning, fraud claim, free trial,
    ftc, gap insurance, gift card, hidden fee, hire car, hired a contractor, home depot, i ordered,
    i purchased, in app purchase, internet provider, isp, layaway, lemon, lowes, luggage,
    manufacturer, mechanic, membership, merchant, mis sold, missold, money back, movers,
    moving company, my order, never arrived, never delivered, nonrefundable, odometer, ombudsman,
    online order, online shop, online store, ordered online, overcharge, paid a contractor,
    phone company, phone contract, playstation, pre order, preorder, price match, price tag,
    proof of purchase, provisional credit, recall, refund, refundable, remodel, rental car,
    rented a car, repair shop, retailer, return it, return the item, rip off, ripped off, robocall,
    roofer, salesman, salesperson, service center, service centre, service charge, service contract,
    shipping cost, skimmed, sold as is, sold me, statutory rights, subscription, surcharge,
    t mobile, telemarketer, ticketmaster, tour operator, travel agency, travel agent, turkcell,
    uber eats, unauthorised charge, unauthorized charge, unsolicited, utility company, verizon,
    vodafone, voucher, we ordered, we purchased, wrong item, wrong price
  `,
  moderate: `
    advertisement, appliance, as is, billed, billing, booked, booking, brand new, breeder,
    cancellation, charged me, charging me, clinic, concert, contractor, counterfeit, courier,
    cruise, customer, debit card, deliver, delivery, dentist, discount, dishwasher, electric bill,
    engine, estimate, fedex, fine print, firmware, flight, fridge, gearbox, guarantee, gym,
    hair transplant, hotel, i bought, installation, installer, insurance claim, insurance company,
    insurer, iphone, item, jeweler, laptop, mattress, meter, misleading, overdraft, package, parcel,
    paypal, photographer, plumber, prepaid, private school, product, purchase, quote, receipt,
    refrigerator, refurbished, replacement, reservation, resort, salon, scam, second hand, seller,
    shipped, shipping, sofa, solar, steam, store, television, terms and conditions, test drive,
    tickets, trade in, transmission, tuition, tv, venue, vet, walmart, washing machine, water bill,
    we bought, workmanship
  `,
  weak: `
    account, bill, bought, broken, buy, buyer, cancel, car, card, couch, course, damaged, fee,
    financing, fix, install, insurance, online, order, phone, policy, price, quality, repair,
    replace, restaurant, return, sale, service, shop, sold, vehicle, website
  `,
};
