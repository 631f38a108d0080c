title: اللحم المبخّر المغربي
aliases: [اللحم المفوّر, كتف مبخر, Moroccan Steamed Lamb]
about: من أطباق عيد الأضحى، ينضج على البخار وحده ويُغمس في الملح والكمون.
course: main
labels: [eid]
serves: 5
minutes: {prep: 15, cook: 180}
equipment: [كسكاس]
picture: roast cream
steps:
- do: نشق اللحم شقوقًا وندلكه بالملح والزعفران والسمن.
  add: [lamb-shoulder 1.6 kg (قطع كبيرة), salt 1.5 tsp, saffron pinch, smen 1 tbsp or olive-oil]
- do: نملأ نصف قدر الكسكاس بالماء، ونفرش مصفاته بالبقدونس والبصل ونضع اللحم فوقهما.
  add: [water, parsley 1, onion 4 (صغير كامل)]
- do: نغطي بإحكام ونبخّر اللحم على نار متوسطة 3 ساعات، ونزيد ماء مغليًا كلما نقص.
  timer: 180
  skill: [steam]
  cue: ينفصل اللحم عن العظم باليد.
- do: نقدمه فورًا وبجانبه الكمون والملح للغمس.
  add: [cumin 1 tbsp, salt]
