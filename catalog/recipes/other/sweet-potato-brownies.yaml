title: براونيز البطاطا الحلوة
aliases: [براونيز البطاطا, براوني بالبطاطا الحلوة, Sweet Potato Brownies]
about: مربعات كثيفة رطبة يغلب عليها طعم الكاكاو، وتشتد كلما بردت.
course: sweet
serves: 9
minutes: {prep: 15, cook: 45, wait: 120}
equipment: [فرن, قالب مربع 20 سم]
picture: cake dark square
steps:
- do: نسلق مكعبات البطاطا الحلوة في الماء 15 دقيقة، ثم نصفّيها جيدًا.
  add: [sweet-potato 350 g (وزنها بعد التقشير), water]
  timer: 15
  skill: [boil]
  cue: تنهرس تحت الشوكة بلا مقاومة.
- do: نهرسها ناعمة وهي ساخنة مع السكر البني والزيت والفانيليا، وننتظر حتى تفتر.
  add: [brown-sugar 150 g, vegetable-oil 90 ml, vanilla 1 tsp]
  skill: [mash]
- do: نخلط معها الكاكاو ودقيق الأرز والبيكربونات والملح، ثم حبيبات الشوكولاتة.
  add: [cocoa 50 g, rice-flour 70 g, baking-soda 0.25 tsp, salt 0.25 tsp, chocolate-chips 70 g optional]
- do: نبسط الخليط الثقيل في القالب على ورق زبدة، ونخبزه في فرن مسخّن على 175 درجة 30 دقيقة.
  add: [baking-paper]
  timer: 30
  skill: [bake]
  cue: يجف الوجه ويتشقق عند الأطراف.
- do: نتركه ساعتين حتى يبرد تمامًا، ثم نقطعه.
  wait: 120
