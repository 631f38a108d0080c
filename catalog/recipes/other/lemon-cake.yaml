title: كيكة الليمون
aliases: [كيك ليمون, كيكة الحامض, Lemon Drizzle Cake]
about: تُسقى وهي ساخنة بالليمون والسكر، فيبقى قلبها رطبًا وتعلوها قشرة حامضة رقيقة.
course: sweet
serves: 10
minutes: {prep: 20, cook: 50, wait: 60}
equipment: [فرن, مضرب كهربائي, قالب مستطيل طوله 23 سم]
picture: cake yellow finger
steps:
- do: نسخّن الفرن على 175 درجة ونبطّن القالب بورق زبدة.
  add: [baking-paper]
- do: نفرك بشر الليمون في السكر بأصابعنا حتى تفوح رائحته، ثم نخفقه مع الزبدة حتى تبيضّ وتنتفش.
  group: للكيكة
  add: [lemon-zest 2 tbsp, sugar 175 g, butter 175 g or vegan-butter (لينة)]
  skill: [cream-butter]
- do: نضيف البيض واحدة بعد أخرى مع الخفق.
  add: [egg 3]
- do: ننخل الدقيق والبيكنج باودر والملح فوق الخليط، ونقلّبه مع الحليب حتى يتجانس فقط.
  add: [flour 210 g or gluten-free-flour, baking-powder 2 tsp or gluten-free-baking-powder, salt 0.25 tsp, milk 60 ml or rice-milk]
  skill: [mix-batter]
- do: نسوّيه في القالب ونخبزه على 175 درجة 50 دقيقة.
  timer: 50
  skill: [bake]
  cue: ينشق الوجه ويخرج العود من الوسط نظيفًا.
- do: نثقب الكيكة الساخنة بعود في مواضع كثيرة، ونمزج عصير الليمون بالسكر ونسقيها به.
  group: للتشريب
  add: [lemon-juice 60 ml, sugar 70 g]
- do: نتركها في القالب ساعة قبل تقطيعها.
  wait: 60
