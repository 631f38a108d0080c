title: حليم حيدر آبادي
aliases: [حليم, هريس هندي, Hyderabadi Haleem]
about: طبق إفطار رمضان في حيدر آباد، تطوّر عن الهريس الذي حمله الحضارم إليها.
course: main
serves: 6
minutes: {prep: 60, cook: 180, wait: 240}
equipment: [مضرب خشبي]
picture: porridge brown
steps:
- do: ننقع الجريش والحمص المجروش والعدس في ماء وفير 4 ساعات ثم نصفيها.
  add: [cracked-wheat 200 g, chana-dal 50 g, red-lentil 50 g]
  wait: 240
  skill: [soak]
- do: نقلي البصل في السمن 18 دقيقة، ونرفع نصفه للتزيين.
  add: [onion 4 (شرائح رفيعة), ghee 150 g or vegetable-oil]
  timer: 18
  skill: [caramelise-onions]
  cue: يصير بنيًا مقرمشًا.
- do: نضيف اللحم والزبادي ومعجون الزنجبيل والثوم والفلفل الأخضر والبهارات والملح ونقلّب، ثم نصب الماء ونغطي على نار هادئة ساعتين.
  add: [lamb 900 g (بلا عظم), yogurt 150 g optional, ginger-garlic-paste 3 tbsp, green-chili 5, garam-masala 1 tbsp, black-pepper 1.5 tsp, cubeb 0.5 tsp (مطحونة), turmeric 0.5 tsp, salt 3 tsp, water 1 l]
  timer: 120
  skill: [braise]
  cue: يتفتت اللحم أليافًا.
- do: في أثناء ذلك نسلق الحبوب في الماء بغطاء موارب على نار هادئة 75 دقيقة، ونحرّك ونزيد ماء ساخنًا إن جفت، ثم نهرسها ناعمة.
  add: [water 1.5 l]
  timer: 75
  skill: [simmer, mash]
  cue: تُهرس الحبة بسهولة.
- do: نفتت اللحم في مرقه ونضيف الحبوب، ونضرب بالمضرب على نار هادئة 35 دقيقة.
  timer: 35
  skill: [beat-porridge]
  cue: يصير الحليم مطاطيًا متجانسًا.
- do: نقدمه وعليه البصل المقلي والنعناع والكاجو مع الليمون.
  add: [mint 15 g, cashew 30 g optional, lemon 2]
