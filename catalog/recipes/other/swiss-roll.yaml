title: سويسرول بالمربى
aliases: [سويس رول, كيكة رول, Swiss Roll]
about: طبقة كيك رقيقة تُلف وهي ساخنة كي لا تتشقق بعد حشوها.
course: sweet
labels: [kids]
serves: 8
minutes: {prep: 30, cook: 11, wait: 30}
equipment: [فرن, خفاقة كهربائية, صينية مسطحة كبيرة]
picture: cake yellow spiral
steps:
- do: نخفق البيض والسكر والفانيليا حتى يثخن ويبيضّ، ونقلّب فيه الدقيق المنخول برفق.
  add: [egg 4, sugar 100 g, vanilla 1 tsp, flour 100 g]
  skill: [fold]
- do: نمدّه على ورق زبدة في الصينية ونخبزه في فرن مسخّن على 190 درجة 11 دقيقة.
  add: [baking-paper]
  timer: 11
  cue: يرتد عند لمسه دون أن تجف حوافه.
- do: نقلبه على قماش مرشوش بالسكر البودرة وننزع الورق، ونلفه بالقماش ونتركه 30 دقيقة.
  add: [powdered-sugar 3 tbsp]
  wait: 30
  skill: [roll-sponge]
- do: نفتحه برفق وندهنه بالمربى، ونعيد لفه ونقص طرفيه.
  add: [strawberry-jam 220 g]
