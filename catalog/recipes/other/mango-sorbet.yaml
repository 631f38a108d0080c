title: سوربيه المانجو
aliases: [آيس كريم مانجو, ايس كريم المانجا, جيلاتي مانجو, بوظة المانجو, Mango Sorbet]
about: مثلجات من الفاكهة المجمدة تُصنع في محضّرة الطعام. يصلح لها المانجو القليل الألياف.
course: sweet
labels: [kids]
serves: 4
minutes: {prep: 15, wait: 360}
equipment: [محضّرة طعام]
picture: ice-cream orange
steps:
- do: نقطع المانجو مكعبات صغيرة وننشرها متفرقة في صينية، ونجمّدها 4 ساعات.
  add: [mango 600 g (لب ناضج)]
  wait: 240
- do: نطحنها مع السكر البودرة وعصير الليمون والماء، ونكشط الجوانب كلما توقفت عن الدوران.
  add: [powdered-sugar 60 g, lemon-juice 1 tbsp, water 80 ml or coconut-milk]
  skill: [blend]
  cue: تتحول من فتات إلى خليط ناعم كثيف.
- do: نأكله طريًا، أو نجمّده في علبة مغلقة ساعتين لنغرفه كرات.
  wait: 120
