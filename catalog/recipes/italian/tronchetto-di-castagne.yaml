title: ترونكيتو بالكستناء
aliases: [سويسرول الكستناء الإيطالي, Tronchetto di Castagne]
about: لفافة شتوية على هيئة جذع، تُحشى في بيمونتي بكستناء جبالها.
course: sweet
serves: 8
minutes: {prep: 40, cook: 14, wait: 150}
equipment: [فرن, مضرب كهربائي, صينية مسطحة]
picture: cake brown spiral
steps:
- do: نخفق البيض والسكر حتى يثقل ويبيضّ، ونقلّب فيه الدقيق برفق.
  add: [egg 4, sugar 100 g, flour 100 g or gluten-free-flour]
  skill: [fold]
- do: نمده في صينية مبطنة بورق الزبدة، ونخبزه في فرن مسخّن مسبقًا على 200 درجة 9 دقائق.
  add: [baking-paper 1]
  timer: 9
  skill: [bake]
  cue: يرتد عند لمسه ويبقى فاتحًا.
- do: نلفه ساخنًا في فوطة رطبة ونتركه 30 دقيقة.
  wait: 30
  skill: [roll-sponge]
- do: نخلط معجون الكستناء بالماسكاربوني، ونفتح اللفافة وندهنها ونعيد لفها.
  add: [chestnut-puree 250 g (محلى), mascarpone 200 g]
- do: نسخن الكريمة ونذيب فيها الشوكولاتة. حين تثقل نكسو بها اللفافة ونخططها بشوكة، ونبرّدها ساعتين.
  add: [whipping-cream 150 ml, dark-chocolate 150 g]
  wait: 120
  skill: [melt]
  cue: يتماسك الغطاء.
