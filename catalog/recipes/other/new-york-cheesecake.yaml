title: تشيز كيك نيويورك
aliases: [تشيز كيك مخبوز, تشيز كيك بالفرن, New York Cheesecake]
about: تشيز كيك كثيف يُخبز في حمام مائي ويبرد ببطء كي لا يتشقق.
course: sweet
serves: 12
minutes: {prep: 25, cook: 70, wait: 420}
equipment: [فرن, قالب بحافة تُفتح قطره 23 سم]
picture: cake cream
steps:
- do: نكبس البسكويت المطحون مع الزبدة في القالب، ونلفه من الخارج بورق الألمنيوم.
  add: [digestive-biscuit 200 g or gluten-free-biscuit, butter 85 g (مذابة), foil]
- do: نخلط الجبن والسكر والنشا ببطء، ثم الكريمة الحامضة والفانيليا، ثم البيض واحدة واحدة.
  add: [cream-cheese 750 g (بحرارة الغرفة), sugar 190 g, cornstarch 2 tbsp, sour-cream 200 g, vanilla 2 tsp, egg 3]
- do: نصبه في القالب ونضعه في صينية ماء ساخن، ونخبزه في فرن مسخّن على 160 درجة 70 دقيقة.
  timer: 70
  skill: [water-bath]
  cue: تثبت الحواف ويرتج الوسط قليلًا.
- do: نتركه ساعة في الفرن المطفأ وبابه موارب.
  wait: 60
- do: نبرّده في الثلاجة 6 ساعات.
  wait: 360
