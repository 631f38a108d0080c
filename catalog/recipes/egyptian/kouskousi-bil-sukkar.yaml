title: كسكسي بالسكر
aliases: [كسكسي مصري حلو, Egyptian Sweet Couscous]
about: الكسكسي في القاهرة حلوى تباع على العربات، يُفتل من الدقيق ويُغطى بالسكر الناعم.
course: sweet
serves: 6
minutes: {prep: 40, cook: 40}
equipment: [قدر كسكس, غربال]
picture: couscous white
steps:
- do: نخلط السميد والدقيق والملح، ونرش الماء قليلًا قليلًا ونحن نفتل بالكف، ثم نمرر الحبيبات من الغربال.
  add: [semolina 250 g, flour 150 g, salt 0.25 tsp, water 140 ml]
- do: نضعها في المصفاة فوق ماء يغلي ونبخّرها 20 دقيقة.
  timer: 20
  skill: [steam-couscous]
  cue: ينفذ البخار من وجهها.
- do: نفرغها ونرشها بالماء ونفكك كتلها، ثم نبخّرها ثانية 20 دقيقة.
  add: [water 200 ml]
  timer: 20
  cue: تنتفخ وتلين.
- do: نفركها بالسمن، ونغرفها ونغطيها بالسكر البودرة والزبيب والفول السوداني.
  add: [ghee 60 g or coconut-oil, powdered-sugar 100 g, raisin 40 g optional, peanut 50 g optional (مجروش)]
