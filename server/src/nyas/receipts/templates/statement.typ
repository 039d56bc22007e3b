// A donor's tax year on A4 pages. The input is a `StatementContent` as JSON.

#import "common.typ": *

#let statement = json(bytes(sys.inputs.content))

#show: trust-document.with(
  title: "Donation statement " + statement.tax_year,
  paper: "a4",
  margin: (x: 48pt, top: 52pt, bottom: 56pt),
)
#set page(footer: context align(center, text(fill: text-secondary, size: 8pt, {
  "Page " + counter(page).display("1 of 1", both: true)
})))

#letterhead(statement.letterhead)
#title-row("Donation statement", "Tax year " + statement.tax_year, statement.issue_date)
#amount-panel("Received with gratitude", statement.total_amount, statement.total_in_words)
#detail-rows((("From", strong(statement.donor_name)), ..statement.details))

#v(1.5em)
#set table.cell(breakable: false)
#table(
  columns: (10.2em, 1.1fr, 1.5fr, auto, auto),
  align: (left, left, left, left, right),
  inset: (x, _) => (left: if x == 0 { 0pt } else { 1em }, right: 0pt, y: 0.9em),
  stroke: (_, _) => (bottom: hairline),
  table.header(
    ..("Date", "Receipt", "Purpose", "Paid by", "Amount").map(text.with(fill: text-secondary)),
  ),
  ..statement.rows.map(row => (row.date, row.receipt_no, row.purpose, row.method, row.amount)).flatten(),
  table.cell(colspan: 4, strong("Total")),
  strong(statement.total_amount),
)

#v(0.8em)
#text(fill: text-body)[
  This statement lists the donations that the trust received. It is neither a receipt nor the
  Form #statement.certificate_form certificate for a tax deduction.
]
#signature
