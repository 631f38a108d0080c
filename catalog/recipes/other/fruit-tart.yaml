title: تارت الفواكه
aliases: [تارت فواكه, تارت بالكريمة والفواكه, طارط الفواكه, Fruit Tart]
about: قاعدة هشّة تُملأ بكريمة مطبوخة وتُغطى بفاكهة لامعة. أطيب ما تكون يوم تُجمع.
course: sweet
labels: [guests]
serves: 8
minutes: {prep: 45, cook: 40, wait: 180}
equipment: [فرن, قالب تارت بقاعدة متحركة 24 سم, أثقال للخبز]
picture: tart red
steps:
- do: نفرك الزبدة في الدقيق والسكر البودرة والملح حتى تصير فتاتًا، ثم نجمعها بصفار البيض والماء دون عجن.
  group: للقاعدة
  add: [butter 110 g or vegan-butter (مكعبات باردة), flour 200 g, powdered-sugar 55 g, salt pinch, egg-yolk 1, water 1.5 tbsp (بارد)]
  skill: [rub-in]
- do: نفرد العجين بين طبقتين من ورق الزبدة، ونبطّن به القالب ونثقب قاعه بالشوكة، ونضعه في الثلاجة ساعة.
  add: [baking-paper]
  wait: 60
  skill: [roll-dough]
- do: نغطيه بالورق ونملؤه بالأثقال، ونخبزه في فرن مسخّن على 180 درجة 18 دقيقة.
  timer: 18
  skill: [blind-bake]
  cue: تثبت الحافة ويبدأ لونها يتغير.
- do: نرفع الورق والأثقال، ونعيده إلى الفرن على 180 درجة 12 دقيقة.
  timer: 12
  skill: [bake]
  cue: يصير القاع جافًا ذهبيًا.
- do: نخفق صفار البيض مع السكر والنشا في قدر، ونضيف الحليب تدريجيًا، ثم نطبخه على نار متوسطة إلى هادئة 10 دقائق مع خفق مستمر.
  group: للكريمة
  add: [egg-yolk 3, sugar 80 g, cornstarch 35 g, milk 400 ml or soy-milk or coconut-milk]
  timer: 10
  skill: [custard]
  cue: يثخن كثيرًا ويغلي بفقاعات كبيرة في وسطه.
- do: نحرّك فيه الفانيليا، وننقله إلى طبق ونلصق نايلون التغليف بسطحه، ونضعه في الثلاجة ساعتين.
  add: [vanilla 1 tsp, cling-film]
  wait: 120
- do: نخفقه ليعود ناعمًا ونملأ به القاعدة الباردة، ونرتّب فوقه الفراولة والكيوي والتوت الأزرق في دوائر.
  group: للوجه
  add: [strawberry 250 g (أنصاف), kiwi 2 or canned-peach 150 g (شرائح), blueberry 60 g optional]
- do: نخفّف مربى المشمش بالماء الساخن ونلمّع به الفاكهة، ونبقي التارت في الثلاجة حتى التقديم.
  add: [apricot-jam 2 tbsp, water 1 tbsp (ساخن)]
