title: طاجن ورق عنب بالكوارع
aliases: [ورق عنب بالكوارع المخلية, Vine Leaves with Trotters]
about: محشي يُطبخ في مرق الكوارع الهلامي وتُدس قطعها المخلية بين صفوفه.
course: main
labels: [guests]
serves: 6
minutes: {prep: 100, cook: 275}
equipment: [فرن, طاجن كبير]
picture: tagine green
steps:
- do: نغلي الكوارع في ماء يغمرها 10 دقائق ونرميه.
  add: [trotters 1.5 kg (منظفة ومقطعة)]
  timer: 10
  skill: [blanch]
  cue: تطفو الرغوة.
- do: نسلقها في الماء مع البصل والهيل والملح مغطاة على نار هادئة 200 دقيقة.
  add: [water 3 l, onion 1, cardamom 5, salt 2 tsp]
  timer: 200
  skill: [simmer]
  cue: لحمها ينفصل عن العظم.
- do: نخليها من العظام كبيرها وصغيرها ونقطّعها، ونصفي المرق.
  skill: [debone]
- do: نخلط الأرز بالبصل والطماطم والبقدونس والنعناع والزيت والملح والفلفل الأسود، ونلف عليه ورق العنب.
  add: [short-grain-rice 2 cup, onion 2 (مبشور), passata 1.25 cup, parsley 1, dried-mint 2 tsp, vegetable-oil 3 tbsp, salt 1.5 tsp, black-pepper 1 tsp, vine-leaf 400 g (مسلوق قليلًا)]
  skill: [roll-leaves]
- do: نرصّه في الطاجن مع الكوارع والثوم، ونصب عصير الليمون ومن المرق ما يبلغ وجهه، ونخبزه مغطى في فرن مسخّن مسبقًا على 190 درجة 65 دقيقة.
  add: [garlic 8, lemon-juice 4 tbsp]
  timer: 65
  skill: [bake]
  cue: ينضج الأرز ويلمع الورق.
