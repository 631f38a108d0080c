title: تشيز كيك ياباني
aliases: [الكيكة اليابانية, كيكة الجبن الإسفنجية, Japanese Cheesecake]
about: تهتز كالسوفليه لأنها تقوم على بياض مخفوق وتُخبز في حمام مائي.
course: sweet
serves: 8
minutes: {prep: 30, cook: 80, wait: 180}
equipment: [فرن, مضرب كهربائي, قالب ثابت القاعدة 20 سم]
picture: cake golden
steps:
- do: نذيب الجبن الكريمي والزبدة والحليب فوق ماء ساخن 5 دقائق.
  add: [cream-cheese 225 g, butter 50 g, milk 100 ml]
  timer: 5
  skill: [melt]
  cue: يصير الخليط أملس.
- do: حين يفتر نضيف صفار البيض والدقيق والنشا وعصير الليمون ونصفيه.
  add: [egg-yolk 5, cake-flour 55 g or rice-flour, cornstarch 20 g, lemon-juice 2 tsp]
- do: نخفق بياض البيض والسكر إلى قمم لينة، ونقلّبه في الخليط على دفعات، ونصبه في قالب مبطن بورق الزبدة.
  add: [egg-white 5, sugar 115 g, baking-paper 1]
  skill: [whip-whites, fold]
- do: نضع القالب في صينية فيها ماء ساخن، ونخبزها في فرن محمّى على 150 درجة 75 دقيقة.
  timer: 75
  skill: [water-bath]
  cue: يخرج العود نظيفًا.
- do: نتركها تفتر في الفرن الموارب، ثم نبرّدها 3 ساعات.
  wait: 180
