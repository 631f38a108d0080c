title: دجاج 65
aliases: [تشكن 65, دجاج خمسة وستين, Chicken 65]
about: لقم دجاج حمراء مقلية من تشيناي، تُقلّب بعد القلي مع ورق الكاري.
course: side
serves: 4
minutes: {prep: 15, cook: 18, wait: 60}
picture: fritters red
steps:
- do: نتبّل الدجاج بالزبادي ومعجون الزنجبيل والثوم والبهارات والملح، ونبرّده ساعة.
  add: [chicken-thigh 600 g (مكعبات صغيرة بلا عظم), yogurt 3 tbsp or lemon-juice 2 tbsp, ginger-garlic-paste 1 tbsp, kashmiri-chili 1 tbsp, garam-masala 1 tsp, black-pepper 0.5 tsp, salt 1 tsp]
  wait: 60
  skill: [marinate]
- do: نضيف النشا ودقيق الأرز ونقلّب حتى تلتصق طبقة رقيقة بكل قطعة.
  add: [cornstarch 4 tbsp, rice-flour 2 tbsp]
- do: نقلي القطع في زيت غزير على 175 درجة 5 دقائق لكل دفعة.
  add: [vegetable-oil (للقلي)]
  timer: 5
  skill: [deep-fry]
  cue: تقرمش وتبلغ حرارة داخلها 74 درجة.
- do: نشوّح الثوم والفلفل الأخضر وورق الكاري في قليل من زيت القلي دقيقتين، ونقلّب معها الدجاج.
  add: [garlic 3 (مفروم), green-chili 3 (مشقوق), curry-leaf 20]
  timer: 2
  skill: [saute]
  cue: يقرمش ورق الكاري.
