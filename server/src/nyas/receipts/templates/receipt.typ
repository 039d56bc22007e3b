// One A5 page. The input is a `ReceiptContent` as JSON.

#import "common.typ": *

#let receipt = json(bytes(sys.inputs.content))
#let is-void = receipt.void_date != none

#show: trust-document.with(
  title: "Donation receipt " + receipt.receipt_no,
  paper: "a5",
  margin: (x: 30pt, top: 42pt, bottom: 32pt),
)

#let void-stamp = {
  let ink = rgb("#dc2626").transparentize(65%)
  rotate(-20deg, box(
    stroke: 4.5pt + ink,
    radius: 12pt,
    inset: (x: 22pt, y: 22pt),
    text(size: 72pt, weight: "bold", fill: ink, "VOID"),
  ))
}
#set page(foreground: if is-void { void-stamp })

#let body = context {
  letterhead(receipt.letterhead)
  title-row("Donation receipt", receipt.receipt_no, receipt.issue_date)
  amount-panel("Received with gratitude", receipt.amount, receipt.amount_in_words)
  detail-rows((("From", strong(receipt.donor_name)), ..receipt.details))
  v(0.8em)
  if is-void {
    par({
      text(weight: "bold", fill: rgb("#b91c1c"), "Voided on " + receipt.void_date + ": ")
      text(fill: text-body, receipt.void_reason)
    })
  } else if receipt.tax_paragraph != none {
    par(text(fill: text-body, receipt.tax_paragraph))
  }
}

// Long names and addresses lower the text size until the receipt fits its page.
#layout(area => {
  let fits(size) = {
    measure(text(size: size, body + signature), width: area.width).height <= area.height
  }
  let size = 9pt
  while not fits(size) { size *= 0.93 }
  set text(size: size)
  block(height: area.height, {
    body
    place(bottom + right, signature)
  })
})
