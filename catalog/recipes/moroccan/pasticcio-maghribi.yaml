title: باستيشيو مغربي
aliases: [باستيشيو, باستيتشيو بالدجاج, باستيسيو, Moroccan Pasticcio]
about: طبق محلات الوجبات السريعة في المغرب، بطاطس مقلية ودجاج تحت الصلصة البيضاء والجبن.
course: main
serves: 4
minutes: {prep: 20, cook: 50}
equipment: [فرن, صينية]
picture: tray-bake golden
steps:
- do: نجفف البطاطس ونقليها على دفعتين في زيت غزير على 175 درجة 8 دقائق للدفعة، ونصفيها.
  add: [potato 800 g (أصابع), vegetable-oil]
  timer: 8
  skill: [deep-fry]
  cue: تصير ذهبية.
- do: نشوّح الدجاج في الزيت مع البابريكا والزنجبيل المطحون والملح على نار فوق المتوسطة 7 دقائق، ثم نضيف الديك الرومي المدخن.
  add: [chicken-breast 400 g (مكعبات صغيرة), olive-oil 1 tbsp, paprika 1 tsp, ground-ginger 0.5 tsp, salt 0.5 tsp, smoked-turkey 80 g optional (مقطع)]
  timer: 7
  skill: [saute]
  cue: ينضج الدجاج ولا أثر للون الوردي.
- do: نمزج الدقيق بالزبدة الذائبة على نار متوسطة، ونسكب الحليب شيئًا فشيئًا مع الملح، ونخفق 6 دقائق.
  add: [flour 35 g or rice-flour, butter 35 g or vegan-butter, milk 500 ml or oat-milk or rice-milk, salt 0.25 tsp]
  timer: 6
  skill: [roux]
  cue: تكسو الصلصة الملعقة.
- do: نفرش البطاطس في الصينية ثم الدجاج ثم الصلصة، ونغطيها بالموزاريلا والأوريغانو.
  add: [mozzarella 150 g or vegan-cheese, oregano 0.5 tsp]
  skill: [layer]
- do: نخبزها في فرن مسخّن على 220 درجة 15 دقيقة.
  timer: 15
  skill: [bake]
  cue: يتحمر الوجه.
