/**
 * Words that say how an ingredient is prepared, sized, kept or used, and bring no allergen. In a line, the first of them
 * after the food starts the note. Feminine, dual and plural endings are matched, so one form is enough.
 * Words that hide another food (محشي، مغطى، breaded, stuffed) must stay out.
 */

const PREPARATION = `
  مفروم مقطع مقطوع مطحون مبشور مهروس مدقوق مجروش مقشر مقشور مغسول منقوع مسلوق مشوي مقلي محمص محمر مطبوخ مطهو مطهي مخفوق
  مذاب مذوب ذائب ذايب دايب سايح سائح مسيح مصفى منخول مغربل معصور منظف منزوع مخلي مسحب مفتت مفروك مكسر مفري مشرح
  مشقوق مفتوح مفرغ محفور مقور مضروب ممزوج مخلوط مبرد مسخن مدفأ مغلي مفور مشوح محكوك مرحي مهرمش مدرمش مقرمش مشلل مقصوص
  مفصص مفصول مقسم مقسوم مجزأ مسحوق مسحون مدروس مفقوش مكعب مشطور منشف منقى مبخر مفكوك مقطف مورق مفرود مبلل مبلول مرقد مطيب
  مقلب مكرمل مذبل مدخن مملح محلى مركز مخفف مفلتر معقم مبستر مقطر مكرر مضغوط مسطح مخروط مرفوس معجون مصحون محلول مدعوك
  مهشم منسل منتف مفشخ مسلوخ مشفى مقمع مقرض مدكدك مثروم مجفف مصبر معلب مجمد مثلج مفرز مبروش مسيب مسوى مستوي طايب مقلى
  مفرومه مخرط مفغوص مفعوص محموس مدشوش مسحونة مقشورة متروك محضر معد مجهز مخبوز ملفوف مربوط مشكوك مثقوب مدقدق مفتفت
  فرم تقطيع بشر برش طحن هرس دق سلق نقع غسل تقشير خفق تصفية عصر تحميص إذابة تذويب تنظيف نزع إزالة تسوية استواء سوا سواء نضج
  يقطع يفرم يغسل ينقع يقشر يسلق يطحن يهرس يذاب يذوب يصفى يخفق يبشر يعصر ينخل تقطع تفرم تغسل تنقع تقشر تسلق تطحن تذاب تصفى
  شرائح شرايح مكعبات حلقات دوائر دواير أرباع أنصاف أجنحة جوانح أصابع عيدان أعواد قطع شرحات مربعات مثلثات طولي طول عرض جوليان
  متعصج معصج مخضوب مخلوطة مشكوش مقشوط مهبل مبسبس مكشن محمس مسقى مشرب مرشوش مدهون مقصص مشطوف مفلق مفلوق مهرس مطرى مسخون مقرمل
  مرقق مدبل ذابل مفرك مدقق مضاف مستعمل مستخدم مسحوبة محضرة منشور مصفاية مفصفص مشفي مشلح مصلوق مسلوقة مغطس مغمور مطهية مخلص
  محلاة مصفاة مقلاة مشوية منقاة مسواة مطهوة مخلاة مشفاة مقشرين مفرغة مبروشة مشوحة مخبوزة مفكك محفوظ معبأ مغلق مدور مرصوص
  مشوط مشرط حراشف حواف جهة صنف صالح سكين يؤكل محمصة محمرة مخروم مخرم مشروخ
  مشلض مشلظ مسموط فازك فازق مفزك مسلوك منكوع مكطع مكلي مكشر مدكوك محموص شرح بعظمه بعضمه بعظمها بعضمها بعظامه
  شطف تجفيف تنشيف تبريد تسخين تخلص تقسيم تفتيت تكسير فصل ضرب قص قطعي افرمي اغسلي انقعي نقطع نفرم نغسل ننقع نسلق نطحن نقشر نذوب
  يترك تترك يسخن يبرد يحمص يقلى يشوى يدق يجفف يقسم يفصل تهرس تبشر تعصر تخفق تنخل تحمص تقلى تزال يزال تنزع ينزع
  ودجز ويدجز هلال هلالات أهلة شرائط شرايط قصاصات فصوص طولية عرضية بالطول أثمان رباعي صليب كتل طرانشات ترنشات رويندات
  ترانشات شقف أجزاء زهرات نصفين قسمين رقيق رفيع سميك ناعم خشن غليظ تخين رقاق رطب
  chopped diced minced sliced grated shredded crushed mashed peeled washed rinsed soaked boiled cooked uncooked grilled
  roasted toasted fried beaten whisked whipped melted softened drained sifted squeezed cleaned trimmed deveined pitted
  seeded deseeded cored halved quartered cubed julienned crumbled torn cut broken bruised smashed pounded pressed zested
  juiced divided separated packed thawed defrosted chilled cooled warmed heated steamed blanched shelled hulled husked
  stemmed scrubbed patted dissolved mixed blended pureed cracked shaved snipped split removed reserved discarded skinned
  boned deboned filleted butterflied scored pricked picked sauteed caramelized caramelised charred baked parboiled
  unpeeled undrained strained rehydrated diluted flaked slivered spooned leveled levelled measured weighed prepared
  finely roughly coarsely thinly thickly lightly freshly firmly loosely tightly well very slightly gently evenly just
  lengthwise lengthways crosswise diagonally wedge chunk strip ring round floret matchstick halves bite dice stoned
  rinse drain peel chop slice thaw melt soak stirred shaken massaged wilted sliver segment segmented pat tied bashed
  scalded reheated refrigerated cooled tempered bloomed sieved ground milled riced spiralized shucked gutted scaled
  debearded frenched flattened tenderized brewed steeped infused fork rough chunked snapped slit deskinned desiccated
  hache rape fondu moulu emince
`;

const SIZE_AND_STATE = `
  كبير صغير متوسط وسط كبار صغار ضخم حجم أحجام مقاس وزن يزن تزن زنة سعة طويل قصير عريض ممتلئ مملوء مليان ممسوح عامر طافح معرم
  طازج طازة طري فريش ناضج نيء ني نية نيئ بارد دافئ دافي فاتر ساخن سخن سخون حار مغلى لين صلب متماسك قاسي يابس ناشف جاف
  جاهز نظيف غزير وفير خفيف ثقيل تقيل قوي جيد ممتاز بائت بايت قديم جديد صحيح كامل سليم مكتمل حرارة درجة غرفة ثلاجة فريزر
  براد مطبخ عادي معتدل سنتي سم سنتيمتر مم إنش بوصة قطر سمكها سماكة دقيقة دقائق دقايق ساعة ساعات ليلة يوم أيام مدة طوال مسبق سابق
  ليل نهار صباح أمس بارحة ليلتين يومين ساعتين أقل طبيعية فاترة دفيان سخنة مثلجة فاير جامد سايل عاقد خاتر ثخين كثيفة متجانس
  صغيور صغيورة كبيرة زغير زغيرة صغنن متوسطين مزيان باهي زين حلوين كويس منيح نضيف لحمي مدهن دهني عضم عظام قشور جلود أعواد أغصان
  عنق ساق رؤوس ذيول أطراف طرف خيط رمل زعانف مصارين أمعاء بياضها داخل خارج داخلي خارجي علوي سفلي مائه ماؤه سائلها عصيرها زيتها
  قشر قشرة جلد عظم بذر بذور نوى نواة شوك حسك رأس ذيل دهن دهون عروق أعناق سيقان أحشاء دسم لاكتوز سائل شوائب تكتلات
  large small medium big jumbo extra size sized ripe unripe overripe fresh frozen cold warm lukewarm hot boiling room
  temperature temp soft firm hard raw stale day old tender thin thick fine coarse heaped heaping level scant generous
  inch cm mm minute min hour overnight degree f c skin bone stem seed tail shell core end top part fat rind pith root
  cool tepid icy ice chill medium rare done al dente xl thickness length diameter wide long piece bag box package can
  outer inner woody tough green leafy greens vein eye excess visible ends tops pit membrane scale gill shelled smaller larger
  free range grass fed pasture raised caught farmed sustainable ready made premade pre day boneless skinless seedless lean canned tinned jarred bottled bought store homemade leftover quality good best weight
`;

const PURPOSE = `
  حسب رغبة ذوق حاجة طلب اختياري اختيار إختيارية مزاج توفر متوفر متاح لزوم يلزم لازم يكفي كافي كفاية مناسب ضرورة مطلوب مرغوب مفضل
  قلي تحمير تزيين زينة تقديم دهن دهان رش وجه تغطية تغليف تغميس حشو عجن فرد تشويح تقليب طبخ طهي شوي شواء تتبيل تحلية تلوين
  تسقية تشريب تعطير تنكيه تكثيف تخمير تبخير تدخين تلميع تحضير عمل إعداد صنع تشكيل جمع لم خلط مزج تخفيف تقلية طشة قدحة كشنة
  صينية قالب مقلاة طاسة قدر طنجرة حلة وعاء صحن طبق فرن خلاط يد يدين سطح جانب فوق تحت أعلى أسفل نهاية أخير بداية طبقة وصفة
  قليل شوية شوي بعض كثير كتير بزاف كمية مقدار عدد حوالي تقريبا تقريبي نحو أكثر أقل زيادة إضافي إضافة مزيد باقي متبقي آخر أخرى فقط
  جدا جيدا تماما كل نفس مع معا على في إلى عن من عند بعد قبل حتى ثم إذا إن أن لو كما ما لا لم قد هو هي هذا هذه ذلك التي الذي اللي
  فيه فيها به بها منه منها عليه عليها له لها معه معها غير أي أى نوع أنواع شكل طريقة يفضل أفضل ممكن يمكن يمكنك استغناء حذف يكون تكون
  يستخدم تستخدم استخدام استعمال استخدمت استعملت أستخدم أستعمل نستخدم نستعمل يضاف تضاف يوضع توضع أنا انتي انت عندي عندك لديك
  تحب تحبي تحبين تحبون بتحبي تريد تريدين ترغب رغبت أردت حابة وجد وجدت يوجد موجود محبي لمن يحب يعادل يساوي تعادل بما ديال تاع
  نتاع متاع د شخص أشخاص أفراد مرة مرات دفعات معيار معياري قياس عيار كيل عين نظر قوام طعم لون رائحة ريحة مذاق حموضة ملوحة احتياج
  تحتاج نحتاج يحتاج غمر يغمر يغطي تغطي لكل واحد حدة حدى منفصل متساوي ضروري مهم عادة أحيانا أيضا كذلك طبعا يعني بس كده هيك
  وش زواق تزويق ديكور تجميل تحميص تسخين غلي تغليس طلي طلاء دهون تمليح تخليل نقع تنقيع تشحير تفوير تقديمه سفرة مائدة تتبيلة
  تمرير تلبيس تثبيت لصق إغلاق تسكير تماسك تطرية ترطيب تحمية زفارة زفرة إعطاء يعطي تعطي يضيف تضيف أضفت نضيف ضيفي أضيفي حطيت وضعت
  استغنيت ضروريا مش ضروريه زي تفضيل تفضلين تفضل أفضله يعجبك يعجبكم بدك تبين تبغين تشتهين بغيتي حبيتي حبيت شئت تشاء كيف قد قدر إد
  قابل للأكل أكل طعام شرب مأكول زائد ناقص نقص تزيد تقل تنقص يزيد يقل تقليل زيادتها يعتمد اعتمادا تختلف يختلف تتشرب يتشرب يمتص
  تجمع تلم نجمع يجمع تتكون تتماسك يصبح تصبح نحصل حصول الأقل الأكثر أول أولى ثاني ثانية ثالث جزئين قسم مرحلة خطوة لاحقا حين وقت
  عبارة يعنى أقصد نفسه نفسها ذاته كذا كلها كله لكم لك لي لنا عندكم عندنا متوفرة متواجد موجودة أمكن توفرت تتوفر يتوفر حال حالة عدم
  سوق محل بيت منزل عطار ماركت جزار معروف يسمى تسمى يعرف اسمه اسمها يقال وهو وهي اختيارك اختياركم اختياريا رغبتك ذوقك ذوقكم
  ملء ملئ حفنة قبضة كف رأس طرف نقطة رشات لمسة تحلى تزين يزين يقدم تقدم يرش ترش يدهن تدهن نزين ندهن نرش
  ع ياخد تاخد ياخذ تاخذ يتحمل يحلى سقي فرش
  مدعبل مكعبل مفرفط مكركب مشرمل عنبة إلا نمرة بمي تعسيل حبك رقم نسبة بالمئة مئوية سعرة سعرات مكونات مقادير دون انظر أنظري شاهد رابط ملاحظة هنا
  taste needed required desired optional optionally preferred preferably preference choice favorite favourite liking
  garnish garnishing serve serving frying deep shallow greasing grease brushing dusting drizzling drizzle sprinkling
  decorating decoration cooking baking coating dredging rolling kneading soaking finishing finish cover pan tray tin
  dish more less additional little bit few some several splash enough about approx approximately around total each any
  other your you i we my it its them they is are be can will if as at in into on off out up to from of the a an per
  then also only too not using use used want have available recommended note see recipe below above needed plus kind type
  brand variety that this but such left intact kept very work works fine amount half equal equivalent depending how
  prefer ideally usually roughly approximately about least most much many plenty lots couple knob pat dollop squeeze drop
  touch glug dusting spray spraying thinning thickening boiling sauteing roasting grilling searing marinating basting
  glazing shaping surface work counter bowl skillet pot board hand side table adjust adjusted according needed necessary
  possible like love find get got do does don t s should would could may might must make makes making add added adding
  keep save skip omit omitted leave reduce increase up down over under between before after when while until so than
  there here these those what which whatever both all one ones another same different similar etc e g ie optional
  storebought grocery supermarket local approx tbsp yield yields worth count ct net wt used goes great okay ok
  thumb non dairy de du des la le les au aux en pour et
`;

export const DESCRIBING_WORDS = `${PREPARATION} ${SIZE_AND_STATE}`;
export const NOTE_WORDS = `${DESCRIBING_WORDS} ${PURPOSE}`;
