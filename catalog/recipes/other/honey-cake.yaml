title: كيكة العسل
aliases: [كيكة العسل الروسية, كيك العسل, ميدوفيك, Honey Cake, Medovik]
about: رقائق بالعسل تخرج من الفرن يابسة، ثم تلين في الحشوة طوال الليل.
course: sweet
labels: [guests]
serves: 12
minutes: {prep: 50, cook: 40, wait: 510}
equipment: [فرن, مضرب كهربائي]
picture: cake golden
steps:
- do: نسخّن العسل والسكر والزبدة على نار هادئة 5 دقائق، ثم نطفئها ونحرّك فيها البيكربونات.
  group: للرقائق
  add: [honey 120 g, sugar 120 g, butter 90 g, baking-soda 1 tsp]
  timer: 5
  skill: [melt]
  cue: يذوب السكر ثم يرغو المزيج.
- do: حين يفتر نخفق فيه البيض بسرعة، ثم نضيف الدقيق ونضع العجين مغطى في الثلاجة 30 دقيقة.
  add: [egg 2, flour 420 g]
  wait: 30
- do: نقسمه ثمانية أقسام، ونفرد كلًا منها رقيقًا بين طبقتين من ورق الزبدة، ونقصّه دائرة قطرها 20 سم، ونثقبه بالشوكة ونبقي الزوائد بجانبه.
  add: [baking-paper]
  skill: [roll-dough]
- do: نخبز الرقائق على دفعات في فرن مسخّن على 180 درجة 5 دقائق لكل دفعة، ثم نبرّدها ونطحن الزوائد.
  timer: 5
  skill: [bake]
  cue: تصير ذهبية داكنة.
- do: نخفق الكريمة مع السكر البودرة حتى تتماسك، ونقلّب معها الكريمة الحامضة.
  group: للحشو
  add: [whipping-cream 300 ml (باردة), powdered-sugar 100 g, sour-cream 450 g or greek-yogurt]
  skill: [whip-cream]
- do: نركّب الرقائق وبينها الحشوة، ونكسو الوجه والجوانب بما بقي ثم بالفتات، ونضعها في الثلاجة 8 ساعات.
  wait: 480
  skill: [layer]
