title: ته تشين
aliases: [ته چين, تهجين بالدجاج, Tahchin]
about: قالب أرز بالزعفران والزبادي محشو بالدجاج، يُقطّع كالكيك.
course: main
serves: 6
minutes: {prep: 25, cook: 105}
equipment: [فرن, قالب زجاجي]
picture: pie golden
steps:
- do: نسلق الدجاج مع البصل والكركم والملح في ماء يغمره 25 دقيقة ثم نفتته.
  add: [chicken-breast 500 g, onion 1, turmeric 0.5 tsp, salt 0.75 tsp]
  timer: 25
  cue: لا أثر للون الوردي.
- do: نسلق الأرز في ماء وفير 6 دقائق ونصفيه.
  add: [basmati-rice 500 g]
  timer: 6
  cue: يبقى قلب الحبة صلبًا.
- do: نخفق الزبادي والصفار والزيت والزعفران والملح، ونقلّب فيها الأرز.
  add: [greek-yogurt 350 g, egg-yolk 3, vegetable-oil 100 ml, saffron 0.5 tsp (مطحون ومنقوع), salt 2 tsp]
- do: نكبس نصفه في قالب مدهون بالزبدة، ثم الدجاج والزرشك، ثم الباقي، ونغطيه بورق الألمنيوم.
  add: [butter 30 g or vegetable-oil, barberry 30 g, foil]
- do: نخبزه على الرف الأسفل في فرن مسخّن على 200 درجة 70 دقيقة ثم نقلبه.
  timer: 70
  skill: [flip-pot]
  cue: يظهر القاع ذهبيًا غامقًا.
