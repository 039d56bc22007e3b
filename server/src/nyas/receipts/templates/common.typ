// The page, colours and blocks that the receipt and the donor statement share.

#let primary = rgb("#2563eb")
#let primary-surface = rgb("#eff6ff")
#let text-primary = rgb("#111827")
#let text-body = rgb("#374151")
#let text-secondary = rgb("#6b7280")
#let hairline = 0.5pt + rgb("#e5e7eb")

#let font-families = ("Noto Sans",) + (
  "Devanagari", "Gujarati", "Tamil", "Telugu", "Bengali", "Kannada", "Malayalam", "Gurmukhi",
  "Oriya",
).map(script => "Noto Sans " + script)

#let trust-document(title: none, paper: none, margin: none, body) = {
  set document(title: title)
  set page(
    paper: paper,
    margin: margin,
    background: place(top, rect(width: 100%, height: 6pt, fill: primary)),
  )
  set text(font: font-families, size: 9pt, fill: text-primary, lang: "en", region: "IN")
  set par(leading: 0.7em, spacing: 0.75em)
  // A word longer than a line may break between any two of its characters.
  show regex("\S{32,}"): word => word.text.clusters().map(box).join()
  body
}

#let letterhead(trust) = {
  align(center, {
    block(below: 1em, text(size: 1.8em, weight: "bold", trust.trust_name))
    set text(fill: text-body)
    if trust.address != none { par(trust.address) }
    par({
      "Registration " + trust.reg_number
      if trust.pan != none { " · PAN " + trust.pan }
    })
  })
  block(above: 2.2em, below: 1.6em, line(length: 100%, stroke: hairline))
}

#let title-row(title, reference, issue-date) = grid(
  columns: (1fr, auto),
  align: (left + horizon, right),
  text(size: 1.35em, weight: "bold", fill: primary, title),
  {
    par(text(size: 1.15em, weight: "bold", reference))
    par("Issued " + issue-date)
  },
)

#let amount-panel(label, amount, note) = block(
  width: 100%,
  above: 1.6em,
  below: 1.2em,
  inset: (x: 1.35em, y: 1.7em),
  radius: 6pt,
  fill: primary-surface,
  context {
    set par(spacing: 0.9em.to-absolute())
    par(text(fill: text-body, label))
    par(text(size: 2.35em, weight: "bold", amount))
    par(note)
  },
)

#let detail-rows(rows) = table(
  columns: (10.2em, 1fr),
  inset: (x: 0pt, y: 1.1em),
  stroke: (_, _) => (bottom: hairline),
  ..rows.map(((label, value)) => (text(fill: text-secondary, label), value)).flatten(),
)

#let signature = align(right, block(width: 16em, breakable: false, {
  v(4em)
  line(length: 100%, stroke: 0.6pt + rgb("#9ca3af"))
  v(0.3em)
  align(center, "Authorised signatory")
}))
