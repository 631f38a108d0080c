title: بيتزا الخضار المشوية
aliases: [بيتزا خضار, بيتزا أورتولانا, Pizza Ortolana]
about: بيتزا البستاني، تُطهى خضارها أولًا كي لا يبلل ماؤها العجين.
course: main
serves: 2
minutes: {prep: 20, cook: 40}
equipment: [فرن]
picture: pizza green
steps:
- do: نقلّب الباذنجان والكوسا والفلفل الرومي بزيت الزيتون والملح، ونشويها في فرن مسخّن مسبقًا على 230 درجة 18 دقيقة.
  add: [eggplant 200 g (شرائح), zucchini 1 (شرائح), red-bell-pepper 1 (شرائح), olive-oil 3 tbsp, salt 0.5 tsp]
  timer: 18
  skill: [roast]
  cue: تلين وتتحمر أطرافها.
- do: نفرد العجينة أقراصًا قطرها 28 سم، ونوزع الطماطم المصفاة والأوريغانو والموزاريلا ثم الخضار.
  add: [pizza-dough 500 g (بحرارة الغرفة), passata 160 g, oregano 1 tsp, mozzarella 180 g or vegan-cheese]
  skill: [roll-dough]
- do: نرفع الحرارة إلى 250 درجة، ونخبز كل قرص على صينية ساخنة 10 دقائق.
  timer: 10
  skill: [bake]
  cue: يذوب الجبن ويتحمر القاع.
