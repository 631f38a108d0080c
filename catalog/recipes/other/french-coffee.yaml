title: قهوة فرنسية
aliases: [قهوة فرنساوي, قهوة تركية بالحليب, French Coffee]
about: كما تقدمها المقاهي العربية، بن ناعم يُطبخ في الكنكة بالحليب بدل الماء.
course: drink
serves: 2
minutes: {prep: 2, cook: 5}
equipment: [كنكة]
picture: hot-drink brown
steps:
- do: نقلّب البن والسكر والكاكاو في الحليب البارد داخل كنكة لا يتجاوز ثلثيها.
  add: [milk 240 ml or oat-milk, coffee 3 tsp (مطحون ناعمًا جدًا), sugar 2 tsp, cocoa 0.5 tsp optional]
- do: نضعها على نار هادئة نحو 5 دقائق، ونحرّك في البداية فقط ولا نغفل عنها.
  timer: 5
  cue: تتجمع الرغوة وتبدأ بالصعود من الأطراف.
- do: نرفعها قبل أن تفور، ونقسم الرغوة على الفناجين ثم نصب الباقي ببطء.
