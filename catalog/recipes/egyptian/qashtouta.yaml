title: قشطوطة
aliases: [قشطوطة بالمانجو, كشطوطة, قشطوطة مصرية, Qashtouta]
about: حلوى محلات الألبان في مصر، كيكة خفيفة غارقة في الحليب تعلوها القشطة والمانجو.
course: sweet
serves: 8
minutes: {prep: 25, cook: 20, wait: 255}
equipment: [فرن, مضرب كهربائي, صينية 20 في 30 سم]
picture: tray-sweet white square
steps:
- do: نخفق البيض مع السكر والفانيليا حتى يصير رغوة كثيفة، ونطوي فيه الدقيق والبيكنج باودر.
  add: [egg 4, sugar 100 g, vanilla 1 tsp, flour 120 g or gluten-free-flour, baking-powder 1 tsp]
  skill: [whisk, fold]
- do: نفرده في صينية مدهونة بالزيت، ونخبزه في فرن مسخّن على 180 درجة 20 دقيقة.
  add: [vegetable-oil 1 tsp]
  timer: 20
  skill: [bake]
  cue: يشقرّ ويرتد تحت الإصبع.
- do: نتركه 15 دقيقة، ثم نكشط قشرته الرقيقة ونثقبه بالشوكة.
  wait: 15
- do: نمزج الحليب بالحليب المكثف، ونسقيه به على مراحل حتى يشربه.
  add: [milk 550 ml, condensed-milk 180 g]
- do: نغطيه بالقشطة ونضعه في الثلاجة 4 ساعات.
  add: [qishta 340 g]
  wait: 240
- do: نقطعه مربعات ونضع على كل مربع المانجو والفستق.
  add: [mango 350 g (مكعبات), pistachio 30 g optional (مجروش)]
